import path from 'node:path';
import envPaths from 'env-paths';
import Joi from 'joi';

export type SignInSettings =
  { mode: 'demo' } | { mode: 'oidc'; issuer: string; clientId: string; organizerEmails: string[] };

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  signIn: SignInSettings;
  /** Fill a new database with sample data. */
  sampleData: boolean;
}

/** A reason not to start that the operator can fix, shown without a stack trace. */
export class StartupError extends Error {}

export const IN_MEMORY = ':memory:';
const LOOPBACK = /^(localhost|::1|\[::1\]|127(\.\d+){3})$/;

interface Environment {
  PORT: number;
  HOST: string;
  DATA_DIR?: string;
  DATABASE_URL?: string;
  OIDC_ISSUER?: string;
  OIDC_CLIENT_ID?: string;
  ORGANIZER_EMAILS?: string;
}

const word = Joi.string().trim().empty('');
const environmentSchema = Joi.object<Environment>({
  PORT: Joi.number().port().empty('').default(4600),
  HOST: word.hostname().default('127.0.0.1'),
  DATA_DIR: word,
  DATABASE_URL: word
    .pattern(/^postgres(ql)?:\/\//)
    .message('DATABASE_URL must start with postgres://')
    .allow(IN_MEMORY),
  OIDC_ISSUER: word.uri({ scheme: ['http', 'https'] }),
  OIDC_CLIENT_ID: word,
  ORGANIZER_EMAILS: word,
}).prefs({ stripUnknown: true, errors: { wrap: { label: false } } });

function readSignIn(env: Environment): SignInSettings {
  if (!env.OIDC_ISSUER) {
    const stray =
      (env.OIDC_CLIENT_ID && 'OIDC_CLIENT_ID') ??
      (env.ORGANIZER_EMAILS && 'ORGANIZER_EMAILS') ??
      (LOOPBACK.test(env.HOST) ? undefined : 'HOST');
    if (!stray) return { mode: 'demo' };
    throw new StartupError(
      `${stray} is set but OIDC_ISSUER is missing. Set OIDC_ISSUER for a real camp, or unset ${stray} for the demo.`,
    );
  }
  if (!env.OIDC_CLIENT_ID) throw new StartupError('OIDC_ISSUER is set but OIDC_CLIENT_ID is missing.');
  const { protocol, hostname } = new URL(env.OIDC_ISSUER);
  if (protocol !== 'https:' && !LOOPBACK.test(hostname))
    throw new StartupError('OIDC_ISSUER must use https.');

  const organizerEmails = env.ORGANIZER_EMAILS?.toLowerCase().match(/[^\s,;]+/g) ?? [];
  const wrong = organizerEmails.find((email) => Joi.string().email({ tlds: false }).validate(email).error);
  if (wrong) throw new StartupError(`ORGANIZER_EMAILS holds "${wrong}", which is not an e-mail address.`);
  return { mode: 'oidc', issuer: env.OIDC_ISSUER, clientId: env.OIDC_CLIENT_ID, organizerEmails };
}

export const defaultDataDir = (folder: string): string =>
  path.join(envPaths('church-camp-organizer', { suffix: '' }).data, folder);

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const checked = environmentSchema.validate({ ...variables });
  if (checked.error) throw new StartupError(`${checked.error.message}.`);
  const env = checked.value;
  const signIn = readSignIn(env);
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: path.resolve(env.DATA_DIR ?? defaultDataDir(signIn.mode === 'demo' ? 'demo' : 'live')),
    databaseUrl: env.DATABASE_URL,
    signIn,
    sampleData: signIn.mode === 'demo',
  };
}
