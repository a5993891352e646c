import { control, holdUp, press, see, seeVerdict, type } from './pages';
import { readQrCodes } from './qr';
import { inDays } from './scenes';

export const TYPED_PASSWORD = 'five loaves, two fish';

/** The link on screen, as another phone's camera would read it. */
export async function readShownLink(page) {
  const [{ text }] = await readQrCodes(
    await control(page, 'QR code of the link', 'img').screenshot({ animations: 'disabled' }),
  );
  return text;
}

/** From the page that an invitation opens, through Profile setup. */
export async function createAccount(page, name, email) {
  await type(page, 'E-mail address', email);
  await type(page, 'Password', TYPED_PASSWORD);
  await press(page, 'Create account');
  await type(page, 'Full name', name);
  await press(page, 'Continue');
}

/**
 * A church's first minutes, from the link that the first start prints to a green scan, all through screens.
 * `open(address, { camera })` gives a page in a fresh browser profile.
 */
export async function runFirstCamp({ firstLink, open }) {
  const organizer = await open(firstLink, {});
  await createAccount(organizer, 'Paula Pastor', 'paula@example.org');
  await press(organizer, 'Camps', 'tab');
  await press(organizer, 'New camp');
  const camp = {
    Title: 'First Camp',
    'Organized by': 'North Church',
    Place: 'The valley',
    'First day': inDays(-1),
    'Last day': inDays(3),
    Capacity: '40',
  };
  for (const [label, value] of Object.entries(camp)) await type(organizer, label, value);
  await press(organizer, 'Save');
  await press(organizer, 'Organizer console');
  await press(organizer, /Join link/);

  const parent = await open(await readShownLink(organizer), {});
  await createAccount(parent, 'Marta Reis', 'marta@example.org');
  await press(parent, 'Camps', 'tab');
  await press(parent, /First Camp/);
  await press(parent, 'Register');
  await press(parent, /Marta Reis/, 'checkbox');
  await press(parent, 'Submit');
  const ticket = await control(parent, 'QR code of Marta Reis', 'img').screenshot();

  const gate = await open(new URL(firstLink).origin, { camera: true });
  await type(gate, 'E-mail address', 'Paula@example.org');
  await type(gate, 'Password', TYPED_PASSWORD);
  await press(gate, 'Sign in');
  await press(gate, 'Camps', 'tab');
  await press(gate, /First Camp/);
  await press(gate, 'Organizer console');
  await press(gate, 'Scanner');
  await holdUp(gate, ticket);
  await seeVerdict(gate, 'green', 'Marta Reis');
  // Only the live connection can have told her.
  await see(parent, 'Checked in at');
  return { organizer, parent, gate };
}
