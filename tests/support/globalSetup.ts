import { chromiumPath, initdbPath } from './programs';
import { startPostgres } from './postgres';

export default async function setup({ provide }) {
  const skipped = [
    !chromiumPath && 'SKIPPED the browser tests: Chromium is not installed.',
    !initdbPath && 'SKIPPED the PostgreSQL half of the backend tests: PostgreSQL is not installed.',
  ].filter(Boolean);
  if (skipped.length > 0 && process.env.CI === 'true')
    throw new Error(`${skipped.join(' ')} Under CI=true a skip is a failure.`);

  const postgres = initdbPath && (await startPostgres());
  provide('postgresUrl', postgres?.url);
  return () => {
    postgres?.stop();
    for (const line of skipped) process.stderr.write(`${line}\n`);
  };
}
