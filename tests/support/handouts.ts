import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { pdftoppmPath } from './programs';
import { inDays } from './scenes';
import { tempFolder } from './server';

const MELOS = [
  { name: 'Rosa Melo', isChild: false },
  { name: 'Ivo Melo', birthDate: inDays(-9 * 366), notes: 'No <b>nuts</b>' },
  { name: 'Lia Melo', isChild: true },
];

/** A household with no account, and its ticket link. */
export async function linkedHousehold({ organizer, path }, people = MELOS) {
  const household = await organizer.post(`${path}/households`, { people, phone: '+55 11 5550 1234' });
  const { url } = await organizer.post(`/households/${household.id}/link`);
  const code = url.split('#')[1];
  return {
    id: household.id,
    url,
    code,
    tickets: (await organizer.post('/ticket-links/open', { code })).items,
  };
}

/** A new tab with what the app handed to the print dialog. */
export async function printedPage(page) {
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const paper = await page.context().newPage();
  await paper.emulateMedia({ media: 'print' });
  await paper.setContent(html);
  return paper;
}

/** Prints a tab to PDF, and gives each sheet as a PNG at 150 dpi. */
export async function printSheets(paper) {
  const folder = tempFolder();
  const input = await paper.pdf({ preferCSSPageSize: true });
  execFileSync(pdftoppmPath, ['-r', '150', '-gray', '-png', '-', `${folder}/sheet`], { input });
  return readdirSync(folder)
    .sort()
    .map((name) => readFileSync(`${folder}/${name}`));
}
