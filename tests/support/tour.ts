import { signIn } from './client';
import { holdUp, press, see, seeVerdict, type } from './pages';
import { drawQr } from './qr';

const LIST = 'Name,Born,Phone\nMarta Reis,,555 0100\nTiago Reis,2017-05-06,555 0100';

/** Every screen and sheet of the demo, by the account that sees it: an address, then what to press there. */
export async function tourOfDemo(server, words) {
  const parent = await signIn(server, 'parent');
  const [ticket] = await parent.items('/tickets');
  const camp = `camps/${ticket.campId}`;
  const first = async (list) => `${camp}/${list}/${(await parent.items(`/${camp}/${list}`))[0].id}`;
  const [ride, song, album] = await Promise.all(['rides', 'songs', 'albums'].map(first));
  const tab = (name) => (page) => press(page, name, 'tab');
  const tick = (name) => (page) => press(page, name, 'checkbox');
  const search = (name) => (page) => type(page, words.roster.search, name);

  async function scanFamily(page) {
    await holdUp(page, await drawQr(ticket.code));
    await seeVerdict(page, 'green', ticket.personName);
    await (await signIn(server, 'organizer')).post(`/registrations/${ticket.id}/undo-checkin`);
  }

  return {
    '': [['sign-in', (page) => see(page, words.signIn.account)], ['gate']],
    newcomer: [['profile']],
    parent: [
      ['home'],
      ['camps'],
      ['tickets', words.tickets.options],
      ['family', /Davi/],
      ['settings', words.settings.deleteAccount],
      [camp],
      [`${camp}/register`],
      [`${camp}/schedule`],
      [`${camp}/songs`],
      [song],
      [`${camp}/albums`],
      [album, words.albums.photo.replace('{{position}}', '2')],
      [`${camp}/community`, tab(words.polls.title), tab(words.chat.title)],
      [`${camp}/travel`],
      [ride, words.seat.answer],
    ],
    driver: [
      ['tickets', words.common.next, words.common.next],
      [`${camp}/travel`, words.travel.offer],
      [ride, words.ride.invite],
      [`${ride}/boarding`],
    ],
    organizer: [
      [`${camp}/console`, words.campForm.edit],
      [`${camp}/console`, new RegExp(words.joinLink.title)],
      [`${camp}/organizers`],
      [`${camp}/scanner`, scanFamily],
      [`${camp}/roster`, /^Davi/, words.care.title],
      [`${camp}/roster`, words.desk.add.title],
      [`${camp}/roster`, words.roster.moreFilters],
      [`${camp}/roster`, words.roster.tools],
      [
        `${camp}/roster`,
        words.desk.several.start,
        tick(/^Davi/),
        words.desk.several.next.replace('{{total}}', '1'),
      ],
      [`${camp}/roster`, search('Kofi'), /^Kofi/, words.ticketLink.title],
      [`${camp}/scans`],
      [`${camp}/scanner`, new RegExp(words.scanner.changeMode)],
      [`${camp}/scanner`, words.scanner.lookUp.title],
      [`${camp}/passes`, words.passes.show],
      [`${camp}/roll-calls`, /Morning head count/],
      [`${camp}/import`, (page) => type(page, words.imports.paste, LIST), words.imports.readPasted],
      [`${camp}/badges`],
      ['accounts', /^Samuel/],
      [`${camp}/teams`, words.teams.add],
      [`${camp}/reveal`],
      [`${camp}/schedule`, words.schedule.add],
      [song, words.songs.edit],
      [album],
      [`${camp}/community`, tab(words.polls.title), words.polls.edit],
    ],
  };
}

export async function untilAtRest(page) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForFunction(
    () => !document.querySelector('[role=progressbar]') && document.getAnimations().length === 0,
  );
}

/** Walks a tour, and calls `look` at every stop and after every press. */
export async function walk(server, open, tour, options, look) {
  for (const [account, stops] of Object.entries(tour)) {
    const page = await open({
      ...options,
      as: account ? await signIn(server, account) : undefined,
      camera: true,
    });
    for (const [address, ...steps] of stops) {
      for (const step of [() => page.goto(address), ...steps]) {
        await (typeof step === 'function' ? step(page) : press(page, step));
        await untilAtRest(page);
        await look(page, `${account} ${address}`);
      }
    }
    await page.close();
  }
}
