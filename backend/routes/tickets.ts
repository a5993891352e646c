import * as tickets from '../controllers/tickets';
import { anyone, campOrganizer, signedIn } from '../middlewares/guards';
import { type Route, route } from './route';

export const ticketRoutes: Route[] = [
  route('get', '/tickets', signedIn, tickets.list),
  route('post', '/ticket-links/open', anyone, tickets.openLink),
  route('post', '/ticket-links/preview', signedIn, tickets.previewLink),
  route('get', '/households/:id/link', campOrganizer('households'), tickets.showLink),
  route('post', '/households/:id/link', campOrganizer('households'), tickets.createLink),
  route('post', '/camps/:id/badges', campOrganizer(), tickets.printBadges),
  route('post', '/camps/:id/badges/preview', campOrganizer(), tickets.previewBadges),
  route('get', '/camps/:id/handouts', campOrganizer(), tickets.listHandouts),
];
