import path from 'node:path';
import envPaths from 'env-paths';
import Joi from 'joi';

export interface ProviderSettings {
  issuer: string;
  clientId: string;
  clientSecret?: string;
}

export type SignInSettings =
  | { mode: 'demo' }
  | { mode: 'real'; builtIn: boolean; organizerEmails: string[]; provider?: ProviderSettings };

export interface Settings {
  port: number;
  host: string;
  /** Serve HTTPS with a certificate of our own. */
  lan: boolean;
  /** The origin at which people reach the server, if the operator named one. */
  publicUrl: string | undefined;
  dataDir: string;
  databaseUrl: string | undefined;
  /** Where backups go by themselves. With none, none are made. */
  backupDir: string | undefined;
  signIn: SignInSettings;
  /** Fill a new database with sample data. */
  sampleData: boolean;
}

/** What the command line says. */
export interface Switches {
  /** The `camp` command: a real camp with the built-in sign-in. */
  real?: boolean;
  lan?: boolean;
}

/** A reason not to start that the operator can fix, shown without a stack trace. */
export class StartupError extends Error {}

export const IN_MEMORY = ':memory:';
const NO_BACKUPS = 'off';
const LOOPBACK = /^(localhost|::1|\[::1\]|127(\.\d+){3})$/;

interface Environment {
  PORT: number;
  HOST?: string;
  PUBLIC_URL?: string;
  DATA_DIR?: string;
  DATABASE_URL?: string;
  BACKUP_DIR?: string;
  OIDC_ISSUER?: string;
  OIDC_CLIENT_ID?: string;
  OIDC_CLIENT_SECRET?: string;
  ORGANIZER_EMAILS?: string;
}

const word = Joi.string().trim().empty('');
const secureAddress = word.custom((value: string, { message }) => {
  const { protocol, hostname = '' } = URL.parse(value) ?? {};
  const isSafe = protocol === 'https:' || (protocol === 'http:' && LOOPBACK.test(hostname));
  return isSafe ? value : message({ custom: '{{#label}} must use https, as in https://camp.example.org' });
});

const environmentSchema = Joi.object<Environment>({
  PORT: Joi.number().port().empty('').default(4600),
  HOST: word.hostname(),
  PUBLIC_URL: secureAddress,
  DATA_DIR: word,
  DATABASE_URL: word
    .pattern(/^postgres(ql)?:\/\//)
    .message('DATABASE_URL must start with postgres://')
    .allow(IN_MEMORY),
  BACKUP_DIR: word,
  OIDC_ISSUER: secureAddress,
  OIDC_CLIENT_ID: word,
  OIDC_CLIENT_SECRET: word,
  ORGANIZER_EMAILS: word,
}).prefs({ stripUnknown: true, errors: { wrap: { label: false } } });

export const SETTING_NAMES = Object.keys(environmentSchema.describe().keys);

const facesNetwork = ({ HOST }: Environment): boolean => HOST !== undefined && !LOOPBACK.test(HOST);

function readProvider(env: Environment): ProviderSettings | undefined {
  const { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId, OIDC_CLIENT_SECRET: clientSecret } = env;
  if (issuer && clientId) return { issuer, clientId, clientSecret };
  if (issuer) throw new StartupError('OIDC_ISSUER is set but OIDC_CLIENT_ID is missing.');
  const stray = (clientId && 'OIDC_CLIENT_ID') ?? (clientSecret && 'OIDC_CLIENT_SECRET');
  if (stray) throw new StartupError(`${stray} is set but OIDC_ISSUER is missing.`);
  return undefined;
}

function readSignIn(env: Environment, builtIn: boolean): SignInSettings {
  const provider = readProvider(env);
  if (!provider && !builtIn) {
    const stray = (env.ORGANIZER_EMAILS && 'ORGANIZER_EMAILS') ?? (facesNetwork(env) && 'HOST');
    if (!stray) return { mode: 'demo' };
    throw new StartupError(
      `${stray} is set but OIDC_ISSUER is missing. Use the camp command for a real camp, or unset ${stray} for the demo.`,
    );
  }
  const organizerEmails = env.ORGANIZER_EMAILS?.toLowerCase().match(/[^\s,;]+/g) ?? [];
  const wrong = organizerEmails.find((email) => Joi.string().email({ tlds: false }).validate(email).error);
  if (wrong) throw new StartupError(`ORGANIZER_EMAILS holds "${wrong}", which is not an e-mail address.`);
  return { mode: 'real', builtIn, organizerEmails, provider };
}

function readPublicUrl(env: Environment, { real, lan }: Switches): string | undefined {
  const url = env.PUBLIC_URL ? new URL(env.PUBLIC_URL) : undefined;
  if (url && url.href !== `${url.origin}/`)
    throw new StartupError(`PUBLIC_URL must name a host alone, as in ${url.origin}.`);
  if (lan && url?.protocol === 'http:') throw new StartupError('With --lan, PUBLIC_URL must use https.');
  if (real && !lan && facesNetwork(env) && url?.protocol !== 'https:') {
    throw new StartupError(
      `HOST ${env.HOST} would carry passwords over the network in plain HTTP. Add --lan, or set PUBLIC_URL to your HTTPS proxy's address.`,
    );
  }
  return url?.origin;
}

export const defaultDataDir = (folder: string): string =>
  path.join(envPaths('church-camp-organizer', { suffix: '' }).data, folder);

export function readSettings(
  variables: Record<string, string | undefined>,
  switches: Switches = {},
): Settings {
  const checked = environmentSchema.validate({ ...variables });
  if (checked.error) throw new StartupError(`${checked.error.message}.`);
  const env = checked.value;
  const { real = false, lan = false } = switches;
  const signIn = readSignIn(env, real);
  const isDemo = signIn.mode === 'demo';
  const dataDir = path.resolve(env.DATA_DIR ?? defaultDataDir(isDemo ? 'demo' : 'live'));
  // Beside the data folder, so that backups outlive its deletion and an erased name is nowhere inside it.
  const backupDir = env.BACKUP_DIR ?? (isDemo ? NO_BACKUPS : `${dataDir}-backups`);
  return {
    port: env.PORT,
    host: env.HOST ?? (lan ? '0.0.0.0' : '127.0.0.1'),
    lan,
    publicUrl: readPublicUrl(env, switches),
    dataDir,
    databaseUrl: env.DATABASE_URL,
    backupDir:
      backupDir === NO_BACKUPS || env.DATABASE_URL === IN_MEMORY ? undefined : path.resolve(backupDir),
    signIn,
    sampleData: isDemo,
  };
}

/** The address of PostgreSQL, if that is the database. */
export const postgresUrl = ({ databaseUrl }: Settings): string | undefined =>
  databaseUrl === IN_MEMORY ? undefined : databaseUrl;
