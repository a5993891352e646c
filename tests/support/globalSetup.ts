import * as programs from './programs';
import { startPostgres } from './postgres';

const NEEDS = [
  [programs.chromiumPath, 'Chromium', 'the browser tests'],
  [programs.initdbPath, 'PostgreSQL', 'the PostgreSQL half of the backend tests'],
  [programs.caddyPath, 'Caddy', 'the tests behind a proxy'],
  [programs.stracePath, 'strace', 'the test of syncs to disk'],
  [programs.libreOfficePath, 'LibreOffice', 'the workbook tests'],
  [programs.pdftoppmPath, 'Poppler', 'the tests of printed badges'],
  [programs.webKitDriverPath, 'WebKitWebDriver or Xvfb', 'the tests in WebKit'],
];

export default async function setup({ provide }) {
  const skipped = NEEDS.filter(([found]) => !found).map(
    ([, name, tests]) => `SKIPPED ${tests}: ${name} is not installed.`,
  );
  if (skipped.length > 0 && process.env.CI === 'true')
    throw new Error(`${skipped.join(' ')} Under CI=true a skip is a failure.`);

  const postgres = programs.initdbPath && (await startPostgres());
  provide('postgresUrl', postgres?.url);
  return () => {
    postgres?.stop();
    for (const line of skipped) process.stderr.write(`${line}\n`);
  };
}
