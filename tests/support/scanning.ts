import { i18n } from '@/locales';
import { holdUp, press } from './pages';
import { drawQr } from './qr';
import { createCamp, inDays, registeredFamily } from './scenes';

export const entryField = (page) => page.getByLabel('Code or ticket number');

export async function enter(page, code) {
  await entryField(page).fill(code);
  await entryField(page).press('Enter');
}

export const showTo = async (page, code, conditions) => holdUp(page, await drawQr(code), conditions);

/** The next check-in reaches the server, and its answer never comes back. */
export const loseReply = (page) =>
  page.route('**/checkin', (route) => route.fetch().then(() => route.abort()), { times: 1 });

export async function chooseMode(page, name, language = 'en') {
  await press(page, new RegExp(`${i18n.t('scanner.changeMode', { lng: language })}$`));
  await press(page, new RegExp(name), 'radio');
}

export async function campUnderWay(server, details) {
  const scene = await createCamp(server, { startDate: inDays(-1), ...details });
  return {
    ...scene,
    log: async () =>
      (await scene.organizer.items(`${scene.path}/scans`)).map(({ result }) => result).reverse(),
    ticketsOf: async (...names) => (await registeredFamily(server, scene.camp, ...names)).tickets,
    presence: async () =>
      Object.fromEntries(
        (await scene.organizer.items(`${scene.path}/roster`)).map(({ personName, presence, leftWith }) => [
          personName,
          leftWith ? `${presence} with ${leftWith}` : presence,
        ]),
      ),
  };
}

/** An organizer's Scanner at a camp that is under way. */
export async function openGate(server, open, { camp, ...options } = {}) {
  const scene = await campUnderWay(server, camp);
  const page = await open({
    as: scene.organizer,
    at: `camps/${scene.camp.id}/scanner`,
    camera: true,
    ...options,
  });
  return { ...scene, page, show: (code, conditions) => showTo(page, code, conditions) };
}
