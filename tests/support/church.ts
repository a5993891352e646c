import { describe } from 'vitest';
import { newId } from '@/backend/models/ids';
import { getJoinLink, inviteCreator } from '@/backend/services/links/accountLinks';
import { caller, signIn } from './client';
import { campInput } from './scenes';
import { hasPostgres, postgresVariables, serverForTests } from './server';

/** The settings of `npm run camp`, for `serverForTests` and `inBrowser`. */
export const REAL_CAMP = { signIn: { mode: 'real', builtIn: true, organizerEmails: [] } };
export const PASSWORD = 'loaves and fishes';

export const codeOf = ({ url }) => url.split('#')[1];
export const newAddress = () => `${newId().toLowerCase()}@example.org`;

export function inRealCamps(define) {
  describe('on SQLite', () => define(serverForTests(REAL_CAMP)));
  describe.skipIf(!hasPostgres)('on PostgreSQL', () => define(serverForTests(REAL_CAMP, postgresVariables)));
}

/** Someone who makes an account with a join, creator or co-organizer link. */
export async function signUp(server, link, name = 'Ana Lima') {
  const account = { email: newAddress(), password: PASSWORD, code: codeOf(link) };
  const user = await signIn(server, (await caller(server.url).post('/auth/local/accounts', account)).idToken);
  return { ...user, email: account.email, user: await user.patch('/me', { name }) };
}

export const signUpCreator = async (server, name = 'Paula Pastor') =>
  signUp(server, await inviteCreator(server.backend), name);

export const signUpMember = async (server, name) => signUp(server, await getJoinLink(server.backend), name);

/** A camp with its creator, a co-organizer and a registered member. */
export async function staffedCamp(server, details) {
  const creator = await signUpCreator(server);
  const camp = await creator.post('/camps', campInput(details));
  const path = `/camps/${camp.id}`;
  const helper = await signUp(server, await creator.post(`${path}/organizer-link`), 'Victor Volunteer');
  const member = await signUpMember(server);
  await member.post(`${path}/registrations`, { people: [{ personType: 'self' }] });
  return { creator, helper, member, camp, path };
}
