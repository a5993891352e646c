import * as account from '../controllers/account';
import { anyone, signedIn } from '../middlewares/guards';
import { type Route, route } from './route';

export const accountRoutes: Route[] = [
  route('get', '/auth/config', anyone, account.signInConfig),
  route('post', '/auth/session', anyone, account.signIn),
  route('delete', '/auth/session', signedIn, account.signOut),
  route('get', '/me', signedIn, account.show),
  route('patch', '/me', signedIn, account.update),
  route('delete', '/me', signedIn, account.remove),
];
