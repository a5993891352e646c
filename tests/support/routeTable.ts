import { add, formWith, INPUTS, PHOTO, TUNE } from './content';
import { createRide, rideInput, SELF } from './rides';
import { campInput } from './scenes';

export const CALLERS = ['nobody', 'stranger', 'otherOrganizer', 'member', 'organizer'];
const ANYONE = CALLERS;
const SIGNED_IN = CALLERS.slice(1);
const MEMBERS = ['member', 'organizer'];
const ORGANIZER = ['organizer'];
/** Every record here belongs to a driver or a passenger who is none of the callers. */
const OWNER_ALONE = [];

const contentRights = (list, readers) => ({
  [`get /camps/:id/${list}`]: [readers],
  [`post /camps/:id/${list}`]: [ORGANIZER, () => INPUTS[list]],
  [`patch /${list}/:id`]: [ORGANIZER],
  [`delete /${list}/:id`]: [ORGANIZER],
});

/** Who may call each route, and a valid body where it needs one. */
export const RIGHTS = {
  'get /health': [ANYONE],
  'get /auth/config': [ANYONE],
  'post /auth/session': [ANYONE, () => ({ idToken: 'someone' })],
  'post /diagnostics': [ANYONE, () => ({ message: 'Test' })],
  'delete /auth/session': [SIGNED_IN],
  'get /me': [SIGNED_IN],
  'patch /me': [SIGNED_IN],
  'delete /me': [SIGNED_IN],
  'get /family': [SIGNED_IN],
  'post /family': [SIGNED_IN, () => ({ name: 'Eva', birthDate: '2019-01-01', relation: 'child' })],
  'patch /family/:id': [OWNER_ALONE],
  'delete /family/:id': [OWNER_ALONE],

  'get /camps': [SIGNED_IN],
  'post /camps': [ORGANIZER, () => campInput()],
  'get /camps/:id': [SIGNED_IN],
  'patch /camps/:id': [ORGANIZER],
  'get /time-zones': [SIGNED_IN],
  'get /camps/:id/organizers': [ORGANIZER],
  'post /camps/:id/organizers': [ORGANIZER, () => ({ email: 'organizer@example.org' })],
  'delete /camps/:id/organizers/:email': [ORGANIZER],
  'post /camps/:id/registrations': [SIGNED_IN, () => ({ people: [{ personType: 'self' }] })],
  'get /tickets': [SIGNED_IN],
  ...Object.fromEntries(
    ['cancel', 'reissue', 'hold', 'release', 'checkin', 'undo-checkin'].map((action) => [
      `post /registrations/:id/${action}`,
      [ORGANIZER],
    ]),
  ),
  'post /checkin': [ORGANIZER, ({ owner }) => ({ code: owner.tickets[0].code })],
  'get /camps/:id/arrivals': [ORGANIZER],
  'get /camps/:id/roster': [ORGANIZER],
  'get /camps/:id/roster.csv': [ORGANIZER],
  'get /camps/:id/scans': [ORGANIZER],

  'get /vehicles': [SIGNED_IN],
  'post /vehicles': [SIGNED_IN, ({ vehicle }) => vehicle],
  'patch /vehicles/:id': [OWNER_ALONE],
  'delete /vehicles/:id': [OWNER_ALONE],
  'get /places': [SIGNED_IN],
  'get /camps/:id/members': [MEMBERS],
  'get /camps/:id/rides': [MEMBERS],
  'post /camps/:id/rides': [
    MEMBERS,
    async ({ vehicle }, user) => rideInput((await user.call('post', '/vehicles', vehicle)).body),
  ],
  'patch /rides/:id': [OWNER_ALONE],
  'post /rides/:id/cancel': [OWNER_ALONE],
  'post /rides/:id/depart': [OWNER_ALONE],
  'post /rides/:id/seats': [MEMBERS, () => SELF],
  'post /seats/:id/accept': [OWNER_ALONE],
  'post /seats/:id/decline': [OWNER_ALONE],
  'post /seats/:id/reissue': [ORGANIZER],
  'post /seats/:id/board': [ORGANIZER],
  'post /seats/:id/undo-boarding': [ORGANIZER],
  'post /boarding': [ORGANIZER, ({ owner }) => ({ code: owner.ticket.code })],

  ...contentRights('schedule', SIGNED_IN),
  ...contentRights('announcements', MEMBERS),
  ...contentRights('songs', SIGNED_IN),
  'get /songs': [SIGNED_IN],
  'post /songs': [ORGANIZER, () => INPUTS.songs],
  'post /songs/:id/audio': [ORGANIZER, () => formWith(TUNE)],
  'get /songs/:id/audio-link': [SIGNED_IN],
  'get /songs/:id/audio/:file': [SIGNED_IN],
  ...contentRights('albums', MEMBERS),
  'get /memories': [SIGNED_IN],
  'get /albums/:id/photos': [MEMBERS],
  'post /albums/:id/photos': [ORGANIZER, () => formWith(PHOTO)],
  'get /photos/:id/full': [MEMBERS],
  'get /photos/:id/thumb': [MEMBERS],
  'delete /photos/:id': [ORGANIZER],

  ...contentRights('teams', MEMBERS),
  'post /teams/:id/points': [ORGANIZER, () => ({ delta: -5, reason: 'Late' })],
  'get /camps/:id/points': [MEMBERS],
  'get /camps/:id/reveal': [MEMBERS],
  'post /camps/:id/reveal': [ORGANIZER],
  'post /camps/:id/reveal/reset': [ORGANIZER],
  ...contentRights('polls', MEMBERS),
  'put /polls/:id/vote': [MEMBERS, () => ({ optionIndex: 0 })],
  'get /camps/:id/messages': [MEMBERS],
  'post /camps/:id/messages': [MEMBERS, () => INPUTS.messages],
  'patch /messages/:id': [OWNER_ALONE],
  'delete /messages/:id': [ORGANIZER],
};

/** The record that a route's `:id` names, by the first part of its path. */
async function recordFor(kind, scene) {
  const { camp, owner, vehicle, ride, organizer, path } = scene;
  if (kind === 'songs')
    return organizer.post(`/songs/${(await add(scene, 'songs')).id}/audio`, formWith(TUNE));
  if (kind === 'photos')
    return organizer.post(`/albums/${(await add(scene, 'albums')).id}/photos`, formWith(PHOTO));
  if (kind === 'messages') return owner.post(`${path}/messages`, INPUTS.messages);
  const ready = {
    camps: camp,
    family: owner.children[0],
    registrations: owner.tickets[0],
    vehicles: vehicle,
    rides: ride,
    seats: owner.seat,
  };
  return ready[kind] ?? add(scene, kind);
}

/** A camp with a ride and a passenger, and the route's path for a real record in it. */
export async function sceneForRoute(server, route) {
  const [method, pattern] = route.split(' ');
  const scene = await createRide(server);
  scene.owner = await scene.passenger('Owner', 'Child');
  const record = pattern.includes(':id') ? await recordFor(pattern.split('/')[1], scene) : {};
  const path = pattern.endsWith(':file')
    ? record.audioUrl
    : pattern.replace(':id', record.id).replace(':email', 'organizer@example.org');
  return { method, path, scene };
}
