import { expect, test } from 'vitest';
import { getJoinLink, inviteCreator } from '@/backend/services/links/accountLinks';
import { inBrowser } from '../support/browser';
import { newAddress, PASSWORD, REAL_CAMP, signUpMember, staffedCamp } from '../support/church';
import { createAccount, readShownLink, runFirstCamp, TYPED_PASSWORD } from '../support/firstCamp';
import { control, press, see, seeNo, type } from '../support/pages';
import { campInput } from '../support/scenes';

const seeApp = (page) => control(page, 'Settings', 'tab').waitFor();

/** What a password manager reads off the form. */
const formFields = (page) =>
  page
    .locator('form input')
    .evaluateAll((inputs) => inputs.map((input) => `${input.type} ${input.autocomplete}`));

inBrowser(
  'a real camp',
  (server, open) => {
    test('goes from its first link to a green scan, and that link then says that it was used', async () => {
      const { url: firstLink } = await inviteCreator(server.backend);
      const { organizer } = await runFirstCamp({
        firstLink,
        open: (at, options) => open({ at, ...options }),
      });
      await organizer.goto(firstLink);
      await see(organizer, 'already been used');
      await press(organizer, 'Go to the app');
      await seeApp(organizer);
      expect(organizer.url()).not.toContain('#');
    });

    test('a parent types the poster’s code, and signs up once though the reply is lost', async () => {
      const { shortCode } = await getJoinLink(server.backend);
      const page = await open();
      await press(page, 'I have a code or a link');
      await type(page, 'Code or link', 'ABCD-2345');
      await press(page, 'Continue');
      await see(page, 'This link or code is not known');
      await type(page, 'Code or link', shortCode.toLowerCase().replace('-', ' '));
      await press(page, 'Continue');
      await see(page, 'Join your church');
      await page.reload();

      await type(page, 'E-mail address', newAddress());
      await type(page, 'Password', 'short');
      await page.keyboard.press('Enter');
      await see(page, 'Use at least 8 characters');
      expect(await formFields(page)).toEqual(['email username', 'password new-password']);
      await type(page, 'Password', TYPED_PASSWORD);
      await page.route('**/auth/local/accounts', (route) => route.fetch().then(() => route.abort()), {
        times: 1,
      });
      await press(page, 'Create account');
      await see(page, 'No answer from the server');
      await press(page, 'Create account');
      expect(await page.getByLabel('Full name').inputValue()).toBe('');
    });

    test('a member accepts an invitation to organize with the account that they have', async () => {
      const { creator, member, camp, path } = await staffedCamp(server);
      const desk = await open({ as: creator, at: `camps/${camp.id}/organizers` });
      await press(desk, 'Invite an organizer');
      const page = await open({ at: await readShownLink(desk) });
      await see(page, 'help run Lakeside Camp');
      await type(page, 'E-mail address', member.email);
      await type(page, 'Password', PASSWORD);
      await press(page, 'Create account');
      await see(page, 'already has an account');
      await press(page, 'I already have an account');
      await seeNo(page, 'already has an account');
      expect(await formFields(page)).toEqual(['email username', 'password current-password']);
      await press(page, 'Sign in');
      await press(page, 'Accept');
      await seeApp(page);
      expect((await member.get(path)).role).toBe('organizer');
      await press(desk, 'Close');
      await see(desk, member.email);
    });

    test('an organizer hands over a reset link, and the account shows who did', async () => {
      const { helper, member } = await staffedCamp(server);
      const desk = await open({ as: helper, at: 'settings' });
      await press(desk, /Accounts/);
      await press(desk, /Ana Lima/);
      await press(desk, 'Make a reset link');

      const page = await open({ at: await readShownLink(desk) });
      expect(await page.getByLabel('E-mail address').inputValue()).toBe(member.email);
      await type(page, 'New password', TYPED_PASSWORD);
      await press(page, 'Save and sign in');
      await press(page, 'Settings', 'tab');
      await press(page, /Change password.*with a link from Victor Volunteer/);
      await type(page, 'Current password', TYPED_PASSWORD);
      await type(page, 'New password', PASSWORD);
      await press(page, 'Save');
      await see(page, 'Password changed');
    });

    test('a creator replaces the join link, removes an account and deletes a mistaken camp', async () => {
      const { creator } = await staffedCamp(server);
      const intruder = await signUpMember(server, 'Ivan Intruder');
      const mistake = await creator.post('/camps', campInput({ title: 'Mistake' }));
      const page = await open({ as: creator, at: `camps/${mistake.id}/console` });
      await press(page, /Join link/);
      const old = await readShownLink(page);
      await press(page, 'Replace the link');
      await press(page, 'Replace the link');
      await seeNo(page, old);
      const late = await open({ at: old });
      await see(late, 'This link was replaced');
      await late.goto((await getJoinLink(server.backend)).url);
      await createAccount(late, 'Lena Late', newAddress());
      await seeApp(late);

      await press(page, 'Close');
      await press(page, /Accounts/);
      await type(page, 'Name or e-mail', 'ivan');
      await seeNo(page, 'Ana Lima');
      await press(page, /Ivan Intruder/);
      await press(page, 'Remove account');
      await press(page, 'Remove account');
      await see(page, 'No account matches');
      expect(await intruder.outcome('get', '/me')).toBe('401 no_session');

      await press(page, 'Back');
      await press(page, 'Delete camp');
      await press(page, 'Delete camp');
      await seeApp(page);
      await seeNo(page, 'Mistake');
      expect(await creator.outcome('get', `/camps/${mistake.id}`)).toBe('404 not_found');
    });
  },
  REAL_CAMP,
);
