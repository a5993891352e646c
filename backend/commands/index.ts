import path from 'node:path';
import { parseArgs } from 'node:util';
import { readSettings, SETTING_NAMES, StartupError } from '../config/settings';
import { backUpTo, handOverTo, restoreFrom } from './copies';
import { invite, resetPassword } from './links';
import { serve } from './serve';

const USAGE = `Usage:
  church-camp-organizer                       serve the demo
  church-camp-organizer camp                  serve a real camp, to this computer or a proxy
  church-camp-organizer camp --lan            serve it over HTTPS to the local network
  church-camp-organizer camp invite           print a link that makes its user a camp creator
  church-camp-organizer camp reset EMAIL      print a link that sets a new password
  church-camp-organizer camp backup FOLDER    copy the database and media into a new folder
  church-camp-organizer camp handover FOLDER  the same, and stay read-only until the data comes back
  church-camp-organizer camp restore FOLDER   load such a folder; --take-back if the data cannot come back

In a checkout, write "npm run camp --" for "church-camp-organizer camp".
Settings come from the environment or a .env file:
  ${SETTING_NAMES.join(', ')}`;

const OPTIONS = {
  lan: { type: 'boolean' },
  'take-back': { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

function readArguments(args: string[]) {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch {
    throw new StartupError(USAGE);
  }
}

/** Returns the lines to print. */
export async function runCommand(args: string[]): Promise<string[]> {
  const { values, positionals } = readArguments(args);
  if (values.help) return [USAGE];
  // Typed without the "--" before it, a switch is kept by npm and handed on as a variable.
  const lan = values.lan ?? process.env.npm_config_lan === 'true';
  const real = positionals[0] === 'camp';
  const [command, subject, ...rest] = positionals.slice(real ? 1 : 0);
  if (rest.length > 0 || (lan && !real)) throw new StartupError(USAGE);

  const settings = readSettings(process.env, { real, lan });
  const folder = subject && path.resolve(subject);
  if (command === undefined) return serve(settings);
  if (command === 'invite' && real && !subject) return invite(settings);
  if (command === 'reset' && real && subject) return resetPassword(settings, subject);
  if (command === 'backup' && folder) return backUpTo(settings, folder);
  if (command === 'handover' && folder) return handOverTo(settings, folder);
  if (command === 'restore' && folder) return restoreFrom(settings, folder, values['take-back'] ?? false);
  throw new StartupError(USAGE);
}
