import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { libreOfficePath } from './programs';
import { tempFolder } from './server';

/** Has LibreOffice open a file of one type and save it as another. */
export async function resave(content, from, to) {
  const folder = tempFolder();
  writeFileSync(`${folder}/list.${from}`, content);
  const options = [`-env:UserInstallation=file://${folder}/profile`, '--headless', '--convert-to', to];
  await promisify(execFile)(libreOfficePath, [...options, `list.${from}`], { cwd: folder });
  return readFileSync(`${folder}/list.${to}`);
}
