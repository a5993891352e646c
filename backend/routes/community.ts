import { LIMITS } from '@/utils/limits';
import * as messages from '../controllers/messages';
import * as polls from '../controllers/polls';
import * as reveal from '../controllers/reveal';
import * as teams from '../controllers/teams';
import { author, authorOrOrganizer, campMember, campOrganizer } from '../middlewares/guards';
import { perMinute } from '../middlewares/rateLimit';
import { campContentRoutes } from './campContent';
import { type Route, route } from './route';

export const communityRoutes: Route[] = [
  ...campContentRoutes('teams', campMember(), teams),
  route('post', '/teams/:id/points', campOrganizer('teams'), teams.score),
  route('get', '/camps/:id/points', campMember(), teams.history),

  route('get', '/camps/:id/reveal', campMember(), reveal.show),
  route('post', '/camps/:id/reveal', campOrganizer(), reveal.start),
  route('post', '/camps/:id/reveal/reset', campOrganizer(), reveal.reset),

  ...campContentRoutes('polls', campMember(), polls),
  route('put', '/polls/:id/vote', campMember('polls'), polls.vote),

  route('get', '/camps/:id/messages', campMember(), messages.list),
  route('post', '/camps/:id/messages', perMinute(LIMITS.messagesPerMinute, campMember()), messages.create),
  route('patch', '/messages/:id', perMinute(LIMITS.messagesPerMinute, author), messages.update),
  route('delete', '/messages/:id', authorOrOrganizer, messages.remove),
];
