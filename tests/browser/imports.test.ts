import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { chooseFiles, control, press, see, seeNo, type } from '../support/pages';
import { createCamp } from '../support/scenes';

inBrowser('importing a list', (server, open) => {
  async function openImport(details) {
    const { organizer, camp, path } = await createCamp(server, details);
    const page = await open({ as: organizer, at: `camps/${camp.id}/import` });
    return { page, camp, roster: () => organizer.items(`${path}/roster`) };
  }

  test('the preview names each problem, asks about dates and ages, and saves only when confirmed', async () => {
    const { page, roster } = await openImport({ capacity: 2 });
    const choose = (phone) =>
      chooseFiles(
        page,
        'Choose an Excel or CSV file',
        { 'list.csv': Buffer.from(`Name;Born;Phone\nAna;03/04/2015;${phone}\nBia;;\nRui;;`) },
        'text/csv',
      );
    await choose('ask Rui');
    await see(page, 'Row 2 · Phone · ask Rui');
    await press(page, 'Choose a corrected list');
    await choose('555 0100');
    await press(page, 'The month', 'radio');
    await press(page, 'Adults', 'radio');
    await page.getByRole('checkbox', { name: 'Child' }).first().click();
    await see(page, 'Importing raises that to 3');
    expect(await roster()).toEqual([]);
    await press(page, 'Import 3 people');
    await see(page, '3 people added');
    await control(page, 'Roster', 'heading').waitFor();
    expect(await roster()).toMatchObject([
      { birthDate: '2015-03-04' },
      { isChild: true },
      { isChild: false },
    ]);
  });

  test('pasted cells with no header are read once their column is named, and the import can be taken back', async () => {
    const { page, camp, roster } = await openImport();
    await type(page, 'Or paste cells', 'Ana Lima\t2015-04-03\nRui Lima\t1980-01-01');
    await press(page, 'Preview');
    await see(page, 'No column of names was found');
    for (const [column, use] of [
      [/^Column 1/, 'Name'],
      [/^Column 2/, 'Birth date'],
    ]) {
      await press(page, column);
      await press(page, use, 'radio');
      await control(page, use, 'radio').waitFor({ state: 'detached' });
      await page.getByText(use, { exact: true }).waitFor();
    }
    await press(page, 'Import 2 people');
    await see(page, '2 people added');
    await page.goto(`camps/${camp.id}/import`);
    await press(page, /^Take back 2 people/);
    await see(page, 'their tickets stop working');
    await press(page, 'Take back 2 people');
    await seeNo(page, 'Earlier imports');
    expect(await roster()).toEqual([]);
  });
});
