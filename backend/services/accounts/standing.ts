import type { Settings } from '../../config/settings';
import type { UserRow } from '../../models/tables/accounts';

export const DEMO_ORGANIZER = 'organizer';

export const canCreateCamps = ({ signIn }: Settings, user: UserRow): boolean =>
  user.isCreator === 1 ||
  (signIn.mode === 'demo'
    ? user.providerSub === DEMO_ORGANIZER
    : user.emailVerified === 1 && signIn.organizerEmails.includes(user.email));

export const hasJoined = (settings: Settings, user: UserRow): boolean =>
  user.hasJoined === 1 || settings.signIn.mode === 'demo' || canCreateCamps(settings, user);
