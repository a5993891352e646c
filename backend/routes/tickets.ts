import * as tickets from '../controllers/tickets';
import { anyone, campOrganizer, joined, signedIn } from '../middlewares/guards';
import { type Route, route } from './route';

export const ticketRoutes: Route[] = [
  route('get', '/tickets', signedIn, tickets.list),
  route('post', '/ticket-links/open', anyone, tickets.openLink),
  route('post', '/ticket-links/preview', joined(signedIn), tickets.previewLink),
  route('post', '/ticket-links/add', joined(signedIn), tickets.addLink),
  route('get', '/households/:id/link', campOrganizer('households'), tickets.showLink),
  route('post', '/households/:id/link', campOrganizer('households'), tickets.createLink),
  route('post', '/camps/:id/badges', campOrganizer(), tickets.printBadges),
  route('post', '/camps/:id/badges/preview', campOrganizer(), tickets.previewBadges),
  route('get', '/camps/:id/handouts', campOrganizer(), tickets.listHandouts),
];
