import * as family from '../controllers/family';
import * as registrations from '../controllers/registrations';
import { campOrganizer, campViewer, ownerOrOrganizer, signedIn } from '../middlewares/guards';
import { type Route, route } from './route';

export const registrationRoutes: Route[] = [
  route('get', '/family', signedIn, family.list),
  route('post', '/family', signedIn, family.create),
  route('patch', '/family/:id', signedIn, family.update),
  route('delete', '/family/:id', signedIn, family.remove),
  route('post', '/camps/:id/registrations', campViewer(), registrations.create),
  route('post', '/registrations/:id/cancel', ownerOrOrganizer, registrations.cancel),
  route('post', '/registrations/:id/reissue', ownerOrOrganizer, registrations.reissue),
  route('post', '/registrations/:id/hold', campOrganizer('registrations'), registrations.hold),
  route('post', '/registrations/:id/release', campOrganizer('registrations'), registrations.release),
];
