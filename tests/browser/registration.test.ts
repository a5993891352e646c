import { expect, test } from 'vitest';
import { inBrowser } from '../support/browser';
import { press, see, seeNo, text, type } from '../support/pages';
import { loseNextReply } from '../support/poorSignal';
import { createCamp, createFamily, register } from '../support/scenes';

inBrowser('registering', (server, open) => {
  test('a child is added and registered once, with a phone, though both replies are lost', async () => {
    const { camp, organizer, path } = await createCamp(server);
    const family = await createFamily(server, 'Ana Lima');
    const page = await open({ as: family, at: `camps/${camp.id}/register` });
    await press(page, 'Add a family member');
    await type(page, 'Full name', 'Bia Lima');
    await type(page, 'Birth date', `${new Date().getFullYear() - 5}-03-04`);
    await loseNextReply(page, '/family');
    await press(page, 'Save');
    await see(page, 'No answer');
    await press(page, 'Save');

    await type(page, 'Note for Bia Lima (optional)', 'Peanut');
    await press(page, 'Submit');
    await see(page, 'This is required.');
    expect(await family.items('/tickets')).toEqual([]);
    await type(page, 'Your phone', '555 0101');
    await loseNextReply(page, '/registrations');
    await press(page, 'Submit');
    await see(page, '599 places left');
    await see(page, 'No answer');
    expect(await text(page, 'Already registered').count()).toBe(0);

    await type(page, 'Note for Bia Lima (optional)', 'Peanuts and milk');
    await press(page, /^.?\s*Ana Lima/, 'checkbox');
    await press(page, 'Submit');
    await page.waitForURL(/tickets/);
    expect(await family.items('/family')).toHaveLength(1);
    expect(await organizer.items(`${path}/roster`)).toMatchObject([
      { personName: 'Ana Lima' },
      { personName: 'Bia Lima', notes: 'Peanuts and milk', phone: '555 0101' },
    ]);
  });

  test('from a ticket, the family corrects the note, says who may collect, and is told of a cancellation', async () => {
    const { camp, organizer } = await createCamp(server);
    const family = await createFamily(server, 'Ana Lima', 'Bia Lima');
    const [{ id }] = await register(family, camp, [{ ...family.people[1], notes: 'Peanut' }]);
    const page = await open({ as: family, at: 'tickets' });
    await press(page, 'Ticket options');
    await press(page, 'Note and pickup');
    await type(page, 'Note', 'Peanuts and milk');
    await press(page, 'Add an adult');
    await type(page, 'Adult 2', 'Vó Inês');
    await press(page, 'Remove Ana Lima');
    await press(page, /Only an organizer may release/, 'checkbox');
    await press(page, 'Save');
    await seeNo(page, 'Who may collect');
    await see(page, 'Peanuts and milk');
    expect(await organizer.get(`/registrations/${id}`)).toMatchObject({
      collectors: ['Vó Inês'],
      organizerOnly: true,
    });

    await press(page, 'Ticket options');
    await press(page, 'Cancel registration');
    await see(page, 'This frees the place');
    await press(page, 'Cancel registration');
    await see(page, 'The registration of Bia Lima is cancelled.');
  });

  test('the desk gives a hold its reason, and is warned before cancelling someone who has arrived', async () => {
    const { camp, organizer, scan } = await createCamp(server);
    const family = await createFamily(server, 'Ana Lima', 'Bia Reis', 'Caio Reis');
    await scan((await register(family, camp, family.people.slice(1)))[1].code);
    const page = await open({ as: organizer, at: `camps/${camp.id}/roster` });
    await text(page, 'Bia Reis').click();
    await press(page, 'Put on hold');
    await type(page, 'Reason (optional)', 'Consent form missing');
    await press(page, 'Put on hold');
    await expect
      .poll(async () => (await family.items('/tickets'))[0].holdReason)
      .toBe('Consent form missing');

    await page.reload();
    await text(page, 'Caio Reis').click();
    await press(page, 'Cancel registration');
    await see(page, 'Caio Reis has already arrived.');
  });
});
