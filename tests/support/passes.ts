import { caller } from './client';

/** A device that is paired with the scene's camp. Its verbs are a user's, and `verdict` also gives a red. */
export async function gatePass(server, { organizer, path, camp }, name = 'Tim', group = undefined) {
  const link = await organizer.post(`${path}/gate-link`, { group });
  const pass = await caller(server.url).post('/auth/gate-pass', { code: link.url.split('#')[1], name });
  const device = caller(server.url, pass.token);
  const verdict = async (route, body) =>
    (await device.call('post', route, { campId: camp.id, ...body })).body;
  return { ...device, id: pass.id, pass, link, verdict };
}
