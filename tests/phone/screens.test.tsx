import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { get } from '@/api/http';
import { stackScreens, tabScreens } from '@/app/screens';
import { signOut } from '@/hooks/account';
import { launch, signInAs, untilSynced } from './support/app';
import { liveEmitter } from './support/emitter';

/** Who opens each screen, words that it must then show, and the list that holds its record if it needs one. */
const SCREENS = {
  Home: ['parent', 'Choir practice after lunch'],
  Schedule: ['parent', 'Morning worship'],
  Songbook: ['parent', 'Na beira do rio'],
  Song: ['parent', 'Key of C', 'songs'],
  Albums: ['parent', '4 photos'],
  Album: ['organizer', 'First evening', 'albums'],
  Community: ['parent', 'Swim only with a lifeguard'],
  Teams: ['parent', '45 pts'],
  Reveal: ['organizer', 'Start the countdown'],
  Camps: ['parent', 'Pathfinder Camporee'],
  Tickets: ['neighbour', '1 of 4'],
  Family: ['parent', 'Lívia Ribeiro'],
  Settings: ['parent', 'Delete account'],
  Camp: ['parent', 'Your registrations'],
  Registration: ['parent', 'Already registered'],
  Console: ['organizer', 'Scan log'],
  Organizers: ['organizer', 'organizer@example.org'],
  Scanner: ['organizer', /3 of 15 arrived/],
  Roster: ['organizer', 'Hélène Marchand'],
  ScanLog: ['organizer', 'Ruth Whitfield'],
  GatePasses: ['organizer', 'Noah'],
  RollCalls: ['organizer', 'Morning head count'],
  RollCall: ['organizer', 'Morning head count', 'roll-calls'],
  Import: ['organizer', 'Or paste cells'],
  Badges: ['organizer', /^Print \d+ badges/],
  Accounts: ['organizer', 'Samuel Whitfield'],
  Travel: ['parent', 'My seats and invitations'],
  Ride: ['driver', 'Noé Marchand', 'rides'],
  Boarding: ['driver', '0 of 1 aboard', 'rides'],
};

test('the table holds every screen', () => {
  expect(Object.keys(SCREENS).sort()).toEqual(Object.keys({ ...tabScreens, ...stackScreens }).sort());
});

test.each(Object.entries(SCREENS))('%s renders the server’s data', async (name, [account, words, list]) => {
  const camp = await signInAs(account);
  const record = list && (await get(`/camps/${camp.id}/${list}`)).items[0];
  await (name in tabScreens
    ? launch('Tabs', { screen: name })
    : launch(name, { campId: camp.id, id: record?.id }));
  expect(await screen.findAllByText(words)).not.toHaveLength(0);
});

test('Sign-in leads a new user to Profile setup', async () => {
  await signOut();
  await launch();
  fireEvent.changeText(await screen.findByLabelText('Demo account'), 'newcomer');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText('Your profile')).toBeOnTheScreen();
});

test('the system’s date picker gives the day that was picked, late in the evening too', async () => {
  await signInAs('driver');
  await launch('Tabs', { screen: 'Family' });
  fireEvent.press(await screen.findByText('Noé Marchand'));
  fireEvent.press(await screen.findByLabelText(/^Birth date/));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2016, 0, 1, 23, 30));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Child · 1 Jan 2016')).toBeOnTheScreen();
});

test('live events move the poll, the chat and the reveal', async () => {
  const { id: campId } = await signInAs('parent');
  const [[poll], [team]] = await Promise.all(
    ['polls', 'teams'].map(async (list) => (await get(`/camps/${campId}/${list}`)).items),
  );
  await launch('Community', { campId });
  fireEvent.press(await screen.findByText('Polls'));
  await untilSynced();
  liveEmitter.emit('poll.tally', { campId, pollId: poll.id, tally: [40, 2, 0] });
  await screen.findByText('42 votes');

  fireEvent.press(screen.getByText('Chat'));
  liveEmitter.emit('chat.new', {
    id: '9',
    campId,
    userName: 'Ruth',
    text: 'Good night',
    createdAt: new Date().toISOString(),
  });
  await screen.findByText('Good night');
  liveEmitter.emit('chat.deleted', { id: '9', campId });
  await screen.findByText('Message deleted');

  const startedAt = '2040-01-01T20:00:00.000Z';
  liveEmitter.emit('reveal.state', {
    campId,
    state: 'countdown',
    startedAt,
    serverTime: '2040-01-01T20:00:06.000Z',
  });
  expect(Number((await screen.findByRole('timer')).props.children)).toBeLessThanOrEqual(4);
  liveEmitter.emit('reveal.state', {
    campId,
    state: 'revealed',
    startedAt,
    serverTime: '2040-01-01T20:00:10.000Z',
    winnerTeamId: team.id,
  });
  expect(await screen.findByText(team.name)).toBeOnTheScreen();
});
