import { io } from 'socket.io-client';
import { newId } from '@/backend/models/ids';

/** `call` gives the status and body. The verbs give the body, and throw unless the call succeeded. */
export function caller(url, token) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};

  async function call(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method: method.toUpperCase(),
      headers: { ...headers, ...(isJson && { 'content-type': 'application/json' }) },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isAnswerJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isAnswerJson ? JSON.parse(bytes) : bytes,
    };
  }

  const verb = (method) => async (path, body) => {
    const answer = await call(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  return {
    url,
    token,
    headers,
    call,
    ...Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map((method) => [method, verb(method)])),
    items: async (path) => (await verb('get')(path)).items,
    /** The status and reason of a call, as in "409 camp_full". */
    async outcome(method, path, body) {
      const answer = await call(method, path, body);
      return [answer.status, answer.body.reason].filter(Boolean).join(' ');
    },
  };
}

export async function signIn(server, idToken = newId()) {
  const { token, user } = await caller(server.url).post('/auth/session', { idToken });
  return { ...caller(server.url, token), idToken, user, id: user.id };
}

/** A live connection that records every event. */
export async function listen({ url, token }, campId) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, ...payload }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  const join = (id) => socket.emitWithAck('join', `camp:${id}`);
  const joined = campId && (await join(campId)).ok;
  // Events arrive in order, so after a round trip every earlier one is in.
  const settled = () => join('none').then(() => events);
  return { socket, events, joined, settled, named: (name) => events.filter((event) => event.name === name) };
}

/** Runs `task` for every item, so many at a time, and gives the results in order. */
export async function inParallel(width, items, task) {
  const results = [];
  const queue = items.entries();
  await Promise.all(
    Array.from({ length: width }, async () => {
      for (const [index, item] of queue) results[index] = await task(item, index);
    }),
  );
  return results;
}

export const times = (count) => [...Array(count).keys()];

export function tally(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

export async function allPages(user, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await user.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
