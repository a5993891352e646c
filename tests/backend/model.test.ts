import { array, assert, asyncProperty, constantFrom, nat, oneof, record, tuple } from 'fast-check';
import { expect, test } from 'vitest';
import { expectInvariants, expectRecordsToAgree } from '../support/model/invariants';
import { STEP_KINDS, takeStep } from '../support/model/steps';
import { createWorld, readState } from '../support/model/world';
import { onBothDatabases } from '../support/server';

const RUNS = Number(process.env.MODEL_RUNS ?? 12);

// Most calls end something, so those that set people moving come more often.
const COMMON_KINDS = [
  'register',
  'arrive',
  'leave',
  'askForSeat',
  'seatSomeone',
  'acceptSeat',
  'board',
  'merge',
];

const step = record({
  kind: constantFrom(...STEP_KINDS, ...COMMON_KINDS, ...COMMON_KINDS, ...COMMON_KINDS),
  dice: tuple(nat(59), nat(59), nat(59)),
});
/** One step, or two that race. */
const turn = oneof({ arbitrary: tuple(step), weight: 4 }, { arbitrary: tuple(step, step), weight: 1 });
const turns = array(turn, { minLength: 60, maxLength: 80 });

const records = ({ people, seats, rides, moves }) => ({ people, seats, rides, moves });

onBothDatabases((server) => {
  test('no run of calls drops anyone from the record, and history, counts, roster, export and tickets agree', async () => {
    const succeeded = new Set();

    async function play(run, story) {
      const world = await createWorld(server);
      let state = await readState(world);
      for (const steps of run) {
        const before = state;
        const told = steps.map(({ kind }) => kind).join(' racing ');
        story.push(told);
        const answers = await Promise.all(
          steps.map((each) => takeStep(world, before, each, steps.length === 1)),
        );
        story.push(`${story.pop()}: ${answers.map(({ status, body }) => body?.reason ?? status).join(', ')}`);
        for (const [index, { status }] of answers.entries()) {
          expect(status).toBeLessThan(500);
          if (status === 200) succeeded.add(steps[index].kind);
        }
        state = await readState(world);
        if (answers.every(({ status }) => status !== 200)) expect(records(state)).toEqual(records(before));
        await expectInvariants(world, before, state);
      }
      await expectRecordsToAgree(world, state);
    }

    const property = asyncProperty(turns, async (run) => {
      const story = [];
      await play(run, story).catch((cause) => {
        throw new Error(`After these steps:\n${story.join('\n')}`, { cause });
      });
    });
    // A race does not replay, so a failure is told as it happened and not shrunk.
    await assert(property, { numRuns: RUNS, unbiased: true, endOnFailure: true });
    expect(STEP_KINDS.filter((kind) => !succeeded.has(kind))).toEqual([]);
  });
});
