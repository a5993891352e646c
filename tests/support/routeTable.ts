import { codeOf, newAddress, PASSWORD } from './church';
import { add, formWith, INPUTS, PHOTO, TUNE } from './content';
import { rideInput, SELF } from './rides';
import { campInput, createUser } from './scenes';

const CREATOR = ['creator'];
const ORGANIZERS = ['coOrganizer', ...CREATOR];
/** The family that a route's registration, seat, message or family member belongs to. */
const OWNER = ['owner'];
const DRIVER = ['driver'];
const MEMBERS = [...ORGANIZERS, ...OWNER, ...DRIVER, 'member'];
const JOINED = [...MEMBERS, 'otherOrganizer', 'held', 'cancelled', 'stranger'];
const SIGNED_IN = ['unjoined', ...JOINED];
const ANY_ORGANIZER = ['otherOrganizer', ...ORGANIZERS];
const GATE = ['pass', ...ORGANIZERS];
const LIVE_PASSES = ['otherPass', 'pass'];
export const PASSES = ['revokedPass', 'expiredPass', ...LIVE_PASSES];
export const ANYONE = [...PASSES, ...SIGNED_IN, 'nobody'];

const contentRights = (list, readers) => ({
  [`get /camps/:id/${list}`]: [readers],
  [`post /camps/:id/${list}`]: [ORGANIZERS, () => INPUTS[list]],
  [`patch /${list}/:id`]: [ORGANIZERS],
  [`delete /${list}/:id`]: [ORGANIZERS],
});

const ticketCode = ({ owner, camp }) => ({ code: owner.tickets[0].code, campId: camp.id });
const selection = ({ owner }) => ({ ids: [owner.tickets[0].id], group: 'Eagles' });
const visitors = () => ({ people: [{ name: 'Vera Visitor', birthDate: '1960-01-01' }] });

async function ticketLink({ organizer, path }) {
  const { id } = await organizer.post(`${path}/households`, visitors());
  return { code: codeOf(await organizer.post(`/households/${id}/link`)) };
}

/** The caller first takes this step with the owner's registration, if they may. */
const after = (step, bodyFor) => async (scene, user) => {
  await user.call('post', `/registrations/${scene.owner.tickets[0].id}/${step}`);
  return bodyFor?.(scene);
};

/** Who may call each route, and how to get a body with which the last of them succeeds. */
export const RIGHTS = {
  'get /health': [ANYONE],
  'get /backups': [CREATOR],
  'post /diagnostics': [ANYONE, () => ({ message: 'Test' })],

  'get /auth/config': [ANYONE],
  'post /auth/session': [ANYONE, () => ({ idToken: 'someone' })],
  'delete /auth/session': [SIGNED_IN],
  'post /auth/local/accounts': [
    ANYONE,
    ({ server }) => ({ email: newAddress(), password: PASSWORD, code: server.joinCode }),
  ],
  'post /auth/local/token': [ANYONE],
  'post /auth/local/reset': [ANYONE],
  'get /auth/provider': [ANYONE],
  'post /auth/provider/token': [ANYONE],
  'get /auth/provider/return': [ANYONE],
  'post /auth/link': [ANYONE, ({ server }) => ({ code: server.joinCode })],
  'get /auth/accounts/:id': [ANYONE],
  'get /me': [SIGNED_IN],
  'patch /me': [SIGNED_IN],
  'delete /me': [SIGNED_IN],
  'put /me/password': [SIGNED_IN, () => ({ currentPassword: PASSWORD, password: PASSWORD })],
  'post /me/join': [SIGNED_IN, ({ server }) => ({ code: server.joinCode })],
  'get /join-link': [ANY_ORGANIZER],
  'post /join-link': [CREATOR],
  'post /creator-link': [CREATOR],
  'get /users': [ANY_ORGANIZER],
  'post /users/:id/reset-link': [ORGANIZERS],
  'delete /users/:id': [CREATOR],
  'get /family': [SIGNED_IN],
  'post /family': [SIGNED_IN, () => ({ name: 'Eva', birthDate: '2019-01-01', relation: 'child' })],
  'patch /family/:id': [OWNER],
  'delete /family/:id': [OWNER],

  'get /camps': [SIGNED_IN],
  'post /camps': [CREATOR, () => campInput()],
  'get /camps/:id': [SIGNED_IN],
  'patch /camps/:id': [ORGANIZERS],
  'delete /camps/:id': [CREATOR],
  'get /time-zones': [SIGNED_IN],
  'get /camps/:id/organizers': [ORGANIZERS],
  'post /camps/:id/organizers': [
    ORGANIZERS,
    async ({ server }) => ({ email: (await createUser(server, 'Nina')).user.email }),
  ],
  'post /camps/:id/organizer-link': [ORGANIZERS],
  'delete /camps/:id/organizers/:idOrEmail': [ORGANIZERS],

  'post /camps/:id/registrations': [JOINED, () => ({ people: [{ personType: 'self' }] })],
  'get /registrations/:id': [[...ORGANIZERS, ...OWNER]],
  'patch /registrations/:id': [[...ORGANIZERS, ...OWNER], () => ({ notes: 'Peanuts' })],
  'post /registrations/:id/cancel': [[...ORGANIZERS, ...OWNER]],
  'post /registrations/:id/reissue': [[...ORGANIZERS, ...OWNER]],
  'post /registrations/:id/hold': [ORGANIZERS],
  'post /registrations/:id/release': [ORGANIZERS],
  'get /registrations/:id/duplicates': [ORGANIZERS],
  'post /registrations/:id/merge': [ORGANIZERS, ({ household }) => ({ intoId: household.items[0].id })],
  'post /registrations/:id/not-duplicate': [ORGANIZERS],
  'get /registrations/:id/history': [ORGANIZERS],
  'get /registrations/:id/roster-entry': [ORGANIZERS],
  'post /camps/:id/registrations/group': [ORGANIZERS, selection],
  'post /camps/:id/registrations/hold': [ORGANIZERS, selection],
  'post /camps/:id/registrations/release': [ORGANIZERS, selection],
  'post /camps/:id/households': [ORGANIZERS, visitors],
  'post /camps/:id/households/preview': [ORGANIZERS, visitors],
  'post /households/:id/people': [ORGANIZERS, visitors],
  'patch /households/:id': [ORGANIZERS],
  'get /camps/:id/roster': [ORGANIZERS],
  'get /camps/:id/roster/counts': [ORGANIZERS],
  'get /camps/:id/roster.csv': [ORGANIZERS],
  'get /camps/:id/roster.xlsx': [ORGANIZERS],
  'get /camps/:id/roster.json': [ORGANIZERS],
  'post /camps/:id/roster/import': [ORGANIZERS, () => formWith('Name\nIvo Imported')],
  'get /camps/:id/imports': [ORGANIZERS],
  'delete /imports/:id': [ORGANIZERS],

  'get /tickets': [SIGNED_IN],
  'get /households/:id/link': [ORGANIZERS],
  'post /households/:id/link': [ORGANIZERS],
  'post /ticket-links/open': [ANYONE, ticketLink],
  'post /ticket-links/preview': [JOINED, ticketLink],
  'post /ticket-links/add': [JOINED, ticketLink],
  'post /camps/:id/badges': [ORGANIZERS],
  'post /camps/:id/badges/preview': [ORGANIZERS],
  'get /camps/:id/handouts': [ORGANIZERS],

  'post /checkin': [GATE, ticketCode],
  'post /checkout': [GATE, ticketCode],
  'post /registrations/:id/checkin': [GATE],
  'post /registrations/:id/checkout': [GATE],
  'patch /registrations/:id/checkout': [GATE, after('checkout', () => ({ returning: false }))],
  'post /registrations/:id/undo-checkin': [GATE, after('checkin')],
  'post /registrations/:id/undo-checkout': [GATE, after('checkout')],
  'get /registrations/:id/household': [GATE],
  'get /camps/:id/lookup': [GATE],
  'get /camps/:id/arrivals': [GATE],
  'post /camps/:id/checkins': [ORGANIZERS, selection],
  'post /camps/:id/checkouts': [ORGANIZERS, selection],
  'get /camps/:id/scans': [ORGANIZERS],
  'post /camps/:id/gate-link': [ORGANIZERS],
  'post /auth/gate-pass': [
    ANYONE,
    async ({ organizer, path }) => ({ code: codeOf(await organizer.post(`${path}/gate-link`)), name: 'Tim' }),
  ],
  'get /gate-pass': [LIVE_PASSES],
  'delete /gate-pass': [LIVE_PASSES],
  'get /camps/:id/gate-passes': [ORGANIZERS],
  'delete /gate-passes/:id': [ORGANIZERS],
  'get /camps/:id/roll-calls': [GATE],
  'post /camps/:id/roll-calls': [ORGANIZERS, () => ({ title: 'Lights out' })],
  'get /roll-calls/:id': [GATE],
  'post /roll-calls/:id/marks': [GATE, after('checkin', ticketCode)],
  'delete /roll-calls/:id/marks/:registrationId': [GATE],
  'post /roll-calls/:id/end': [ORGANIZERS],
  'post /roll-calls/:id/reopen': [ORGANIZERS],
  'delete /roll-calls/:id': [ORGANIZERS],

  'get /vehicles': [SIGNED_IN],
  'post /vehicles': [SIGNED_IN, ({ vehicle }) => vehicle],
  'patch /vehicles/:id': [DRIVER],
  'delete /vehicles/:id': [DRIVER],
  'get /places': [SIGNED_IN],
  'get /camps/:id/members': [MEMBERS],
  'get /camps/:id/rides': [MEMBERS],
  'post /camps/:id/rides': [
    MEMBERS,
    async ({ vehicle }, user) => rideInput((await user.call('post', '/vehicles', vehicle)).body),
  ],
  'patch /rides/:id': [DRIVER],
  'post /rides/:id/cancel': [DRIVER],
  'post /rides/:id/depart': [DRIVER],
  'post /rides/:id/undo-departure': [DRIVER],
  'post /rides/:id/passengers': [ORGANIZERS, ({ household }) => ({ registrationId: household.items[0].id })],
  'post /rides/:id/seats': [MEMBERS, () => SELF],
  'post /seats/:id/accept': [[...OWNER, ...DRIVER]],
  'post /seats/:id/decline': [[...ORGANIZERS, ...OWNER, ...DRIVER]],
  'post /seats/:id/reissue': [[...ORGANIZERS, ...OWNER]],
  'post /seats/:id/board': [[...GATE, ...DRIVER]],
  'post /seats/:id/undo-boarding': [
    [...GATE, ...DRIVER],
    async ({ owner }, user) => void (await user.call('post', `/seats/${owner.seat.id}/board`)),
  ],
  'post /boarding': [[...GATE, ...DRIVER], ({ owner }) => ({ code: owner.ticket.code })],
  'get /ride-notices': [SIGNED_IN],
  'post /ride-notices/seen': [SIGNED_IN, () => ({ ids: ['1'] })],

  ...contentRights('schedule', SIGNED_IN),
  'post /camps/:id/schedule/shift': [ORGANIZERS, () => ({ days: 7 })],
  ...contentRights('announcements', MEMBERS),
  ...contentRights('songs', SIGNED_IN),
  'get /songs': [SIGNED_IN],
  'post /songs': [CREATOR, () => INPUTS.songs],
  'post /songs/:id/audio': [ORGANIZERS, () => formWith(TUNE)],
  'get /songs/:id/audio-link': [SIGNED_IN],
  'get /songs/:id/audio/:file': [SIGNED_IN],
  ...contentRights('albums', MEMBERS),
  'get /memories': [JOINED],
  'get /albums/:id/photos': [MEMBERS],
  'post /albums/:id/photos': [ORGANIZERS, () => formWith(PHOTO)],
  'get /photos/:id/full': [MEMBERS],
  'get /photos/:id/thumb': [MEMBERS],
  'delete /photos/:id': [ORGANIZERS],

  ...contentRights('teams', MEMBERS),
  'post /teams/:id/points': [ORGANIZERS, () => ({ delta: -5, reason: 'Late' })],
  'get /camps/:id/points': [MEMBERS],
  'get /camps/:id/reveal': [MEMBERS],
  'post /camps/:id/reveal': [ORGANIZERS, async (scene) => ({ winnerTeamId: (await add(scene, 'teams')).id })],
  'post /camps/:id/reveal/reset': [ORGANIZERS],
  ...contentRights('polls', MEMBERS),
  'put /polls/:id/vote': [MEMBERS, () => ({ optionIndex: 0 })],
  'get /camps/:id/messages': [MEMBERS],
  'post /camps/:id/messages': [MEMBERS, () => INPUTS.messages],
  'patch /messages/:id': [OWNER],
  'delete /messages/:id': [[...ORGANIZERS, ...OWNER]],
};
