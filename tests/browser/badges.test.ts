import sharp from 'sharp';
import { expect, test } from 'vitest';
import { formatTicketNumber } from '@/utils/ticketCode';
import { inBrowser } from '../support/browser';
import { inParallel, times } from '../support/client';
import { formWith } from '../support/content';
import { printedPage, printSheets } from '../support/handouts';
import { holdUp, press, see, seeVerdict } from '../support/pages';
import { pdftoppmPath } from '../support/programs';
import { readQrCodes } from '../support/qr';
import { createCamp, inDays } from '../support/scenes';

const printTest = test.skipIf(!pdftoppmPath);
const readingOrder = ({ position: { topLeft } }) => Math.round(topLeft.y / 50) * 10_000 + topLeft.x;
const codesOn = async (sheet) => (await readQrCodes(sheet)).sort((a, b) => readingOrder(a) - readingOrder(b));

inBrowser('badges', (server, open) => {
  async function badgesScreenFor(rows, details) {
    const scene = await createCamp(server, { startDate: inDays(-1), ...details });
    const list = ['Name,Group,Birth date', ...rows.map((row) => `${row},2015-04-03`)].join('\n');
    await scene.organizer.post(`${scene.path}/roster/import`, formWith(list));
    return { ...scene, page: await open({ as: scene.organizer, at: `camps/${scene.camp.id}/badges` }) };
  }
  const campers = (count) => times(count).map((index) => `Camper ${index} Silva,Club ${index % 12}`);

  printTest(
    '600 imported people print on 75 sheets, and at 150 dpi each badge admits the one it names',
    async () => {
      const { page, scan } = await badgesScreenFor(campers(600));
      await press(page, 'Print 600 badges');
      const paper = await printedPage(page);
      const sheets = await printSheets(paper);
      expect(sheets).toHaveLength(75);
      expect(await sharp(sheets[0]).metadata()).toMatchObject({ width: 1240 });

      const codes = (await inParallel(1, sheets, codesOn)).flat();
      const verdicts = await inParallel(4, codes, ({ text }) => scan(text));
      const [names, numbers] = [
        await paper.locator('h1').allTextContents(),
        await paper.locator('.code').allInnerTexts(),
      ];
      expect(new Set(names).size).toBe(600);
      expect(
        verdicts.map(({ result, personName, id }) => [result, personName, `No. ${formatTicketNumber(id)}`]),
      ).toEqual(names.map((name, index) => ['ok', name, numbers[index]]));
      await see(page, '0 of 600');
      await see(page, /^600 badges$/);
    },
    240_000,
  );

  printTest(
    'on Letter paper, long and accented names stay text, stay inside their badge, and leave the code whole',
    async () => {
      const names = [
        'Łucja Nguyễn D’Ávila',
        'Léo <b>Lima</b>',
        'W'.repeat(100),
        'Maria da Conceição Wolfeschlegel '.repeat(3).trim(),
      ];
      const { page } = await badgesScreenFor(
        names.map((name) => `${name},${'M'.repeat(100)}`),
        { title: 'W'.repeat(150) },
      );
      await press(page, 'Letter', 'radio');
      await press(page, 'Print 4 badges');
      const paper = await printedPage(page);
      expect((await paper.locator('h1').allTextContents()).sort()).toEqual(names.sort());
      const overflows = await paper
        .locator('.words')
        .evaluateAll((all) =>
          all.map((words) => words.scrollHeight - words.clientHeight + words.scrollWidth - words.clientWidth),
        );
      expect(overflows).toEqual([0, 0, 0, 0]);
      const sheets = await printSheets(paper);
      expect(await Promise.all(sheets.map((sheet) => sharp(sheet).metadata()))).toMatchObject([
        { width: 1275, height: 1650 },
      ]);
      expect(await codesOn(sheets[0])).toHaveLength(4);
    },
  );

  printTest.each([
    { width: 640, height: 480 },
    { width: 720, height: 1280 },
  ])(
    'an uncut sheet admits nobody before a $width by $height camera, and a badge cut from it does',
    async (camera) => {
      const { page, camp, organizer, path } = await badgesScreenFor(campers(8));
      await press(page, 'Print 8 badges');
      const [sheet] = await printSheets(await printedPage(page));
      const scanner = await open({ as: organizer, at: `camps/${camp.id}/scanner`, camera });
      await holdUp(scanner, sheet, { width: 500 });
      await see(scanner, 'One ticket at a time');
      for (const width of [280, 340, 420, 500, 600]) {
        for (const shift of [0, 0.07, 0.14, -0.1]) {
          await holdUp(scanner, sheet, { width, y: camera.height / 2 + shift * width, turn: shift * 50 });
          await scanner.waitForTimeout(500);
        }
      }
      expect(await organizer.items(`${path}/scans`)).toEqual([]);

      const badge = await sharp(sheet).extract({ left: 89, top: 130, width: 531, height: 342 }).toBuffer();
      await holdUp(scanner, badge, { width: 450 });
      await seeVerdict(scanner, 'green', 'Camper 0 Silva');
    },
  );
});
