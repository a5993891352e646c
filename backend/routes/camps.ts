import * as camps from '../controllers/camps';
import * as organizers from '../controllers/organizers';
import * as registrations from '../controllers/registrations';
import { campCreator, campOrganizer, campViewer, ownerOrOrganizer, signedIn } from '../middlewares/guards';
import { type Route, route } from './route';

export const campRoutes: Route[] = [
  route('get', '/camps', signedIn, camps.list),
  route('post', '/camps', campCreator, camps.create),
  route('get', '/camps/:id', campViewer(), camps.show),
  route('patch', '/camps/:id', campOrganizer(), camps.update),
  route('get', '/time-zones', signedIn, camps.timeZones),
  route('get', '/camps/:id/organizers', campOrganizer(), organizers.list),
  route('post', '/camps/:id/organizers', campOrganizer(), organizers.add),
  route('delete', '/camps/:id/organizers/:email', campOrganizer(), organizers.remove),
  route('post', '/camps/:id/registrations', campViewer(), registrations.create),
  route('post', '/registrations/:id/cancel', ownerOrOrganizer, registrations.cancel),
  route('post', '/registrations/:id/reissue', ownerOrOrganizer, registrations.reissue),
  route('post', '/registrations/:id/hold', campOrganizer('registrations'), registrations.hold),
  route('post', '/registrations/:id/release', campOrganizer('registrations'), registrations.release),
  route('get', '/tickets', signedIn, registrations.tickets),
];
