import * as tickets from '../controllers/tickets';
import { signedIn } from '../middlewares/guards';
import { type Route, route } from './route';

export const ticketRoutes: Route[] = [route('get', '/tickets', signedIn, tickets.list)];
