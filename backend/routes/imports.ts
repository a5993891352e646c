import * as imports from '../controllers/imports';
import { campOrganizer } from '../middlewares/guards';
import { type Route, route } from './route';

export const importRoutes: Route[] = [
  route('post', '/camps/:id/roster/import', campOrganizer(), imports.create),
  route('get', '/camps/:id/imports', campOrganizer(), imports.list),
  route('delete', '/imports/:id', campOrganizer('imports'), imports.remove),
];
