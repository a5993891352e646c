import { expect } from 'vitest';

export const onPerson = (by, { id }, action, body) => by.call('post', `/registrations/${id}/${action}`, body);

/** Two scanners read one code at the same moment. */
export async function scanTwice({ organizer, pass, camp, isAlone }, path, body) {
  const answers = await Promise.all(
    [organizer, pass].map((by) => by.call('post', path, { campId: camp.id, ...body })),
  );
  const greens = answers.filter(({ status }) => status === 200);
  if (isAlone) expect(greens.length).toBeLessThan(2);
  return answers.find(({ status }) => status >= 500) ?? greens[0] ?? answers[0];
}
