import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { times } from '../support/client';
import { deskInBrowser, SEARCH } from '../support/desk';
import { control, press, see, seeNo, seeVerdict, type } from '../support/pages';
import { createRide } from '../support/rides';
import { inDays, registeredFamily } from '../support/scenes';

const child = (name, details) => ({ name, isChild: true, ...details });

async function selectAllAnd(page, action) {
  await press(page, 'Select several');
  await press(page, 'Select all shown');
  await press(page, /^Continue \([1-9]/);
  await press(page, action);
}

inBrowser('the desk', (server, open) => {
  test('a visitor takes a name and three taps in a closed camp, and a full one offers more places', async () => {
    const desk = await deskInBrowser(server, open, { status: 'closed', capacity: 1 });
    const page = await desk.open();
    await press(page, 'Add people');
    await page.locator('input[aria-label=Name]:focus').pressSequentially('Vera Visitor');
    await press(page, 'Adult', 'radio');
    await press(page, 'Add and check in');
    await see(page, '1 of 1 arrived');

    await type(page, SEARCH, 'Tom Late');
    await see(page, 'Nobody matches');
    await press(page, 'Add people');
    await press(page, 'Add');
    await see(page, 'This is required.');
    await press(page, 'Birth date, group, phone, note');
    for (const [label, words] of Object.entries({
      'Birth date': '2020-03-04',
      'Group (club or church)': 'Eagles',
      Note: 'Asthma',
    }))
      await type(page, label, words);
    await press(page, 'Another person');
    await type(page, 'Name', 'vera visitor');
    await press(page, 'Adult', 'radio');
    await type(page, 'Household’s phone', '555 0101');
    await press(page, 'Add');
    await see(page, 'someone of this name is on the roster already');
    await press(page, 'It is someone else: add');
    await press(page, 'Raise the capacity to 3 and add');
    await see(page, '1 of 3 arrived');
    expect((await desk.roster({ group: 'Eagles' })).items).toMatchObject([
      { personName: 'Tom Late', birthDate: '2020-03-04', notes: 'Asthma', phone: '555 0101' },
      { personName: 'vera visitor', isChild: false, status: 'confirmed' },
    ]);
  });

  test('adding again after a lost reply adds one person, to a household that has an account too', async () => {
    const desk = await deskInBrowser(server, open);
    await registeredFamily(server, desk.camp, 'Ana Lima');
    const page = await desk.open();
    await page.route(/\/people$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await press(page, /^Ana Lima/);
    await press(page, 'Add to this household');
    await type(page, 'Name', 'Cousin Leo');
    await press(page, 'Child', 'radio');
    await press(page, 'Add');
    await see(page, 'No answer from the server');
    await press(page, 'Add');
    await see(page, 'Added: Cousin Leo');
    expect(await desk.names({ q: 'ana lima' })).toEqual(['Ana Lima', 'Cousin Leo']);
  });

  test('corrects details, merges a child registered twice with both notes and phones, and ticks the note off', async () => {
    const desk = await deskInBrowser(server, open);
    await desk.add([child('Zoé Roy', { notes: 'EpiPen' })], { name: 'Mother', phone: '555 0101' });
    await desk.add([child('Zoe Ray')], { name: 'Father' });
    for (const name of ['North', 'South']) await desk.add(['Sam Silva'], { name });
    const page = await desk.open();
    await press(page, /^Sam Silva/);
    await press(page, 'Not a duplicate');
    await seeNo(page, 'Possible duplicate');

    await press(page, /^Zoe Ray/);
    await press(page, 'Correct details');
    await type(page, 'Name', 'Zoé Roy');
    await type(page, 'Household’s phone', 'ask him');
    await press(page, 'Save');
    await see(page, 'Use digits');
    await type(page, 'Household’s phone', '555 0202');
    await press(page, 'Save');
    await press(page, 'Note and pickup');
    await type(page, 'Note', 'No milk');
    await press(page, 'Save');
    await press(page, /^Merge.*Mother/);
    await press(page, 'Merge');
    await see(page, 'Merged: Zoé Roy');
    await press(page, /^Zoé Roy.*No milk EpiPen/);
    for (const call of ['Call Father 555 0202', 'Call Mother 555 0101']) await control(page, call).waitFor();
    await press(page, 'Close');

    await press(page, 'Groups and filters');
    await press(page, 'Notes to follow up', 'checkbox');
    await press(page, 'Show the list');
    await press(page, 'Tick off the note of Zoé Roy');
    await see(page, 'No notes are left to follow up.');
    await press(page, 'Undo');
    await see(page, 'EpiPen');
    expect(await desk.names()).toEqual(['Sam Silva', 'Sam Silva', 'Zoé Roy']);
  });

  test('holds six households in ten taps, lets a held child in anyway, and tells it all in the history', async () => {
    const desk = await deskInBrowser(server, open);
    for (const index of times(7)) await desk.add([`Adult ${index}`, child(`Kid ${index}`)]);
    const page = await desk.open();
    await press(page, 'Select several');
    for (const index of times(6)) await press(page, new RegExp(`^Adult ${index}`), 'checkbox');
    await press(page, 'Continue (6)');
    await press(page, 'Put on hold');
    await page.locator('input[aria-label=Reason]:focus').pressSequentially('Fee due');
    await press(page, 'Put on hold');
    await see(page, 'Done for 12 people.');
    expect(await desk.names({ status: 'confirmed' })).toEqual(['Adult 6', 'Kid 6']);

    await type(page, SEARCH, 'kid 0');
    await press(page, /^Kid 0.*On hold: Fee due/);
    await press(page, 'Check in Kid 0');
    await press(page, 'Let in anyway');
    await seeVerdict(page, 'green', 'Kid 0');
    await press(page, 'Close');
    await press(page, /^Kid 0.*Let in despite a hold · Fee due/);
    await expect.poll(() => page.getByRole('listitem').filter({ hasText: 'by Olga Gate' }).count()).toBe(3);
    await press(page, 'Cancel registration');
    await see(page, 'Kid 0 has already arrived.');
  });

  test('checks a paper list in at its time; a group leaves with one adult, less a child who may not', async () => {
    const desk = await deskInBrowser(server, open, { startDate: inDays(-2) });
    await desk.add(['Lea Leader', child('Own Child')]);
    await desk.add([child('Other Child')], { name: 'Neighbours' });
    const page = await desk.open();
    await selectAllAnd(page, 'Check in');
    await press(page, 'Earlier', 'radio');
    await type(page, 'Day', inDays(-1));
    await type(page, 'Time at the camp', '17:30');
    await press(page, 'Check in');
    await see(page, 'Done for 3 people.');
    expect((await desk.roster()).items[0].checkedInAt).toBe(`${inDays(-1)}T20:30:00.000Z`);

    await selectAllAnd(page, 'Check out together');
    await press(page, 'Lea Leader', 'radio');
    await press(page, 'Check out together');
    await see(page, 'Nothing changed for these');
    await press(page, 'Close');
    await see(page, 'On site 1 · Away 2');
    await press(page, 'Continue (1)');
    await press(page, 'Check out together');
    await type(page, 'Adult who takes the children', 'Lea Leader');
    await type(page, 'Reason, if not on a child’s list', 'Mother agreed');
    await press(page, 'Check out together');
    await see(page, 'Away 3');
    await control(page, /^Other Child.*Left with Lea Leader/).waitFor();
  });

  test('a child leaves by name with an aunt whom the desk listed, and the leaving can be changed and undone', async () => {
    const desk = await deskInBrowser(server, open, { startDate: inDays(-1) });
    const [, { id }] = await desk.add(['Ana Lima', child('Bia Lima')]);
    await desk.organizer.post(`/registrations/${id}/checkin`);
    const page = await desk.open();
    await press(page, /^Bia Lima/);
    await press(page, 'Note and pickup');
    await press(page, 'Add an adult');
    await type(page, 'Adult 2', 'Aunt Rosa');
    await press(page, 'Save');
    await press(page, 'Check out Bia Lima');
    await press(page, /Aunt Rosa/);
    await see(page, 'Checked out');
    await press(page, 'Close');
    await press(page, /^Bia Lima.*Left with Aunt Rosa Away/);
    await press(page, 'Change to “gone home”');
    await see(page, 'Change to “coming back”');
    await press(page, 'Undo the leaving');
    await press(page, 'Undo check-in');
    await see(page, '0 of 2 arrived');
    expect((await desk.roster()).items[1]).toMatchObject({ presence: 'expected', leftWith: null });
  });

  test('lists who has no ride and seats them, and leads to a ticket link, a badge and the import', async () => {
    const desk = await deskInBrowser(server, open);
    await createRide(server, { scene: desk });
    await desk.add(['Gran Lima']);
    const page = await desk.open();
    await press(page, 'Groups and filters');
    await press(page, 'No ride to camp', 'checkbox');
    await press(page, 'Show the list');
    await seeNo(page, /^Dora Driver$/);
    await press(page, /^Gran Lima/);
    await press(page, 'Rides');
    await press(page, /^Seat with Dora Driver/);
    await see(page, 'Take off this ride');
    expect(await desk.names({ only: 'noRideThere' })).toEqual(['Dino Driver']);

    await press(page, 'Ticket link');
    await see(page, 'Make the link');
    await press(page, 'Close');
    await press(page, 'Print a badge');
    await see(page, 'Print 1 badge');
    await press(page, 'Back');
    await press(page, 'Close');
    await press(page, 'Import, export and print');
    await press(page, 'Import a list');
    await page.waitForURL(/import/);
  });
});
