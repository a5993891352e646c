import { test } from 'vitest';
import { inBrowser } from '../support/browser';
import { signIn } from '../support/client';
import { seeVerdict } from '../support/pages';
import { openRelease, RELEASES } from '../support/releases';
import { showTo } from '../support/scanning';

inBrowser('earlier releases', (_server, open) => {
  test.each(RELEASES)('tickets issued by %s scan green at the car and at the gate', async (release) => {
    const { server, madeAt, answers } = await openRelease(release);
    const [mother, child, seat] = answers.driver['/tickets'];
    const page = await open({
      on: server,
      as: await signIn(server, 'organizer'),
      at: `camps/${seat.campId}/rides/${seat.rideId}/boarding`,
      camera: true,
      before: ({ clock }) => clock.setSystemTime(madeAt),
    });
    const scan = async ({ code, personName }) => {
      await showTo(page, code);
      await seeVerdict(page, 'green', personName);
    };
    await scan(seat);
    await page.goto(`camps/${seat.campId}/scanner`);
    await scan(mother);
    await scan(child);
  });
});
