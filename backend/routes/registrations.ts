import * as family from '../controllers/family';
import * as households from '../controllers/households';
import * as registrations from '../controllers/registrations';
import { campOrganizer, campViewer, joined, ownerOrOrganizer, signedIn } from '../middlewares/guards';
import { type Route, route } from './route';

export const registrationRoutes: Route[] = [
  route('get', '/family', signedIn, family.list),
  route('post', '/family', signedIn, family.create),
  route('patch', '/family/:id', signedIn, family.update),
  route('delete', '/family/:id', signedIn, family.remove),
  route('post', '/camps/:id/registrations', joined(campViewer()), registrations.create),
  route('post', '/registrations/:id/cancel', ownerOrOrganizer, registrations.cancel),
  route('post', '/registrations/:id/reissue', ownerOrOrganizer, registrations.reissue),
  route('get', '/registrations/:id', ownerOrOrganizer, registrations.show),
  route('patch', '/registrations/:id', ownerOrOrganizer, registrations.update),
  route('post', '/registrations/:id/hold', campOrganizer('registrations'), registrations.decideHold('hold')),
  route(
    'post',
    '/registrations/:id/release',
    campOrganizer('registrations'),
    registrations.decideHold('release'),
  ),
  route('get', '/registrations/:id/duplicates', campOrganizer('registrations'), registrations.duplicates),
  route('post', '/registrations/:id/merge', campOrganizer('registrations'), registrations.merge),
  route(
    'post',
    '/registrations/:id/not-duplicate',
    campOrganizer('registrations'),
    registrations.notDuplicate,
  ),
  route('post', '/camps/:id/registrations/group', campOrganizer(), registrations.group),
  route('post', '/camps/:id/registrations/hold', campOrganizer(), registrations.decideHolds('hold')),
  route('post', '/camps/:id/registrations/release', campOrganizer(), registrations.decideHolds('release')),
  route('post', '/camps/:id/households', campOrganizer(), households.create),
  route('post', '/camps/:id/households/preview', campOrganizer(), households.preview),
  route('post', '/households/:id/people', campOrganizer('households'), households.extend),
  route('patch', '/households/:id', campOrganizer('households'), households.update),
];
