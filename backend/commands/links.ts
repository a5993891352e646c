import { type Settings, StartupError } from '../config/settings';
import type { Backend } from '../context';
import { inviteCreator, resetLinkByEmail } from '../services/links/accountLinks';
import { HANDED_OVER_NOTICE, handedOverAt } from '../services/operations/handover';
import { prepareDatabase } from '../services/operations/setup';
import { withBackend } from './storage';
import { showLink } from './terminal';

export const showCreatorLink = async (backend: Backend): Promise<string[]> =>
  showLink(
    'Open this link to become a camp creator. It works once, within a day.',
    (await inviteCreator(backend)).url,
  );

const issuing = (settings: Settings, show: (backend: Backend) => Promise<string[]>): Promise<string[]> =>
  withBackend(settings, async (backend) => {
    await prepareDatabase(backend);
    if (await handedOverAt(backend)) throw new StartupError(HANDED_OVER_NOTICE);
    return [`Data: ${settings.dataDir}`, ...(await show(backend))];
  });

export const invite = (settings: Settings): Promise<string[]> => issuing(settings, showCreatorLink);

export const resetPassword = (settings: Settings, email: string): Promise<string[]> =>
  issuing(settings, async (backend) => {
    const link = await resetLinkByEmail(backend, email);
    if (!link) throw new StartupError(`Nobody signs in with ${email} and a password here.`);
    return showLink(
      `Open this link to set a new password for ${email}. It works once, within a day.`,
      link.url,
    );
  });
