import { LIMITS } from '@/utils/limits';
import * as account from '../controllers/account';
import { reportError } from '../controllers/diagnostics';
import * as family from '../controllers/family';
import { checkHealth } from '../controllers/health';
import { anyone, signedIn } from '../middlewares/guards';
import { perMinute } from '../middlewares/rateLimit';
import { type Route, route } from './route';

export const accountRoutes: Route[] = [
  route('get', '/health', anyone, checkHealth),
  route('post', '/diagnostics', perMinute(LIMITS.errorReportsPerMinute, anyone), reportError),
  route('get', '/auth/config', anyone, account.signInConfig),
  route('post', '/auth/session', anyone, account.signIn),
  route('delete', '/auth/session', signedIn, account.signOut),
  route('get', '/me', signedIn, account.show),
  route('patch', '/me', signedIn, account.update),
  route('delete', '/me', signedIn, account.remove),
  route('get', '/family', signedIn, family.list),
  route('post', '/family', signedIn, family.create),
  route('patch', '/family/:id', signedIn, family.update),
  route('delete', '/family/:id', signedIn, family.remove),
];
