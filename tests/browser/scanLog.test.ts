import { test } from 'vitest';
import { inBrowser } from '../support/browser';
import { gateWithFamily } from '../support/gate';
import { see } from '../support/pages';
import { gatePass } from '../support/passes';

inBrowser('the scan log', (server, open) => {
  test('follows reds, leavings and cancellations while it is open, and names the pass', async () => {
    const scene = await gateWithFamily(server, 'Ana Lima', 'Bia Lima');
    const { organizer, camp, child } = scene;
    const pass = await gatePass(server, scene);
    const page = await open({ as: organizer, at: `camps/${camp.id}/scans` });
    await see(page, 'Every scan appears here');

    await pass.verdict('/checkin', { code: 'a menu' });
    await see(page, 'by Tim (gate pass)');
    await scene.leave(child.code, { collectedBy: 'Aunt Rosa', why: 'Mother phoned' });
    for (const words of ['With Aunt Rosa · Mother phoned', 'Arrival was not scanned', 'Coming back'])
      await see(page, words);
    await organizer.post(`/registrations/${child.id}/cancel`);
    await see(page, 'Registration cancelled');
  });
});
