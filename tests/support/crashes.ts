import { allPages, caller, inParallel, times } from './client';
import { startProcess } from './process';
import { createCamp, registeredFamily } from './scenes';

const SCANS_PER_RUSH = 100;

/** Kills the server in the middle of a rush, again and again, and then compares what it promised with what it kept. */
export async function rushWithKills(dataDir, kills) {
  let server = await startProcess({ DATA_DIR: dataDir });
  const { camp, organizer, path } = await createCamp(server, { capacity: kills * SCANS_PER_RUSH });
  const families = await inParallel(4, times(kills), () =>
    registeredFamily(server, camp, ...times(SCANS_PER_RUSH).map(String)),
  );
  const greens = [];
  let unanswered = [];

  for (const [round, { tickets }] of families.entries()) {
    const gate = caller(server.url, organizer.token);
    const killAt = greens.length + 10 + ((round * 37) % 50);
    const queue = [...unanswered, ...tickets];
    unanswered = [];
    await inParallel(16, queue, async (ticket) => {
      if (greens.length >= killAt) return;
      const answer = await gate
        .call('post', '/checkin', { code: ticket.code, attemptId: ticket.id })
        .catch(() => undefined);
      if (!answer) unanswered.push(ticket);
      else if (answer.status !== 200)
        throw new Error(`A first or retried scan answered ${JSON.stringify(answer.body)}`);
      else if (greens.push(ticket.id) === killAt) void server.stop('SIGKILL');
    });
    await server.ended;
    server = await startProcess({ DATA_DIR: dataDir });
  }

  const desk = caller(server.url, organizer.token);
  const arrived = new Set((await allPages(desk, `${path}/roster?status=checkedIn`)).map(({ id }) => id));
  const logged = (await allPages(desk, `${path}/scans`)).filter(({ result }) => result === 'ok');
  await server.stop();
  return {
    greens: greens.length,
    lost: greens.filter((id) => !arrived.has(id)).length,
    inTwice: logged.length - arrived.size,
  };
}
