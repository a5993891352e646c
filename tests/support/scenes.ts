import { addDays } from '@/utils/campTime';
import { signIn } from './client';

export const inDays = (count) => addDays(new Date().toISOString().slice(0, 10), count);

export const campInput = (details) => ({
  title: 'Lakeside Camp',
  organizerName: 'Central Church',
  place: 'Cedar Lake',
  startDate: inDays(10),
  endDate: inDays(14),
  capacity: 600,
  timeZone: 'America/Sao_Paulo',
  status: 'open',
  ...details,
});

export async function createUser(server, name, idToken) {
  const user = await signIn(server, idToken);
  if (server.joinCode) await user.post('/me/join', { code: server.joinCode });
  return { ...user, user: await user.patch('/me', { name }) };
}

export async function createCamp(server, details) {
  const organizer = await createUser(server, 'Olga Gate', 'organizer');
  const camp = await organizer.post('/camps', campInput(details));
  const scan = async (code, extra) =>
    (await organizer.call('post', '/checkin', { code, campId: camp.id, ...extra })).body;
  return { organizer, camp, scan, path: `/camps/${camp.id}` };
}

/** An account holder and their children. */
export async function createFamily(server, name = 'Ana Lima', ...childNames) {
  const parent = await createUser(server, name);
  const children = [];
  for (const childName of childNames) {
    children.push(
      await parent.post('/family', { name: childName, birthDate: inDays(-9 * 366), relation: 'child' }),
    );
  }
  const people = [
    { personType: 'self' },
    ...children.map(({ id }) => ({ personType: 'family', familyMemberId: id })),
  ];
  return { ...parent, children, people };
}

export async function register(family, camp, people = family.people) {
  await family.post(`/camps/${camp.id}/registrations`, { people });
  return (await family.items('/tickets')).filter(({ campId }) => campId === camp.id);
}

/** A family with a ticket each, the account holder's first. */
export async function registeredFamily(server, camp, ...names) {
  const family = await createFamily(server, ...names);
  return { ...family, tickets: await register(family, camp) };
}

export async function coOrganizer(server, { organizer, path }, name = 'Victor Volunteer') {
  const user = await createUser(server, name);
  await organizer.post(`${path}/organizers`, { email: user.user.email });
  return user;
}
