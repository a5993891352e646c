import * as camps from '../controllers/camps';
import * as organizers from '../controllers/organizers';
import { campCreator, campOrganizer, campViewer, signedIn } from '../middlewares/guards';
import { type Route, route } from './route';

export const campRoutes: Route[] = [
  route('get', '/camps', signedIn, camps.list),
  route('post', '/camps', campCreator, camps.create),
  route('get', '/camps/:id', campViewer(), camps.show),
  route('patch', '/camps/:id', campOrganizer(), camps.update),
  route('delete', '/camps/:id', campCreator, camps.remove),
  route('get', '/time-zones', signedIn, camps.timeZones),
  route('get', '/camps/:id/organizers', campOrganizer(), organizers.list),
  route('post', '/camps/:id/organizers', campOrganizer(), organizers.add),
  route('post', '/camps/:id/organizer-link', campOrganizer(), organizers.invite),
  route('delete', '/camps/:id/organizers/:idOrEmail', campOrganizer(), organizers.remove),
];
