import type { CampCall } from '../controllers/call';
import { campOrganizer, type Guard } from '../middlewares/guards';
import type { CampTable } from '../models/access';
import { type Route, route } from './route';

type Controllers = Record<'list' | 'create' | 'update' | 'remove', (call: CampCall) => Promise<unknown>>;

/** The four routes of a list that `reader` may see and that the camp's organizers write. */
export const campContentRoutes = (
  name: CampTable,
  reader: Guard<CampCall>,
  controllers: Controllers,
): Route[] => [
  route('get', `/camps/:id/${name}`, reader, controllers.list),
  route('post', `/camps/:id/${name}`, campOrganizer(), controllers.create),
  route('patch', `/${name}/:id`, campOrganizer(name), controllers.update),
  route('delete', `/${name}/:id`, campOrganizer(name), controllers.remove),
];
