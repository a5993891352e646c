import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { get, post } from '@/api/http';
import { signOut } from '@/hooks/account';
import { cache } from '@/stores/cache';
import { launch, setAirplaneMode, signInAs } from './support/app';
import { disk } from './support/files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
const onDisk = () => [...disk.files.values()].join();

test('adds and checks in a visitor, and hands the workbook to the share sheet', async () => {
  const camp = await signInAs('organizer');
  await launch('Roster', { campId: camp.id });
  await press('Add people');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Vera Visitor');
  await press('Adult', 'radio');
  await press('Add and check in');
  await screen.findByText('Added and checked in: Vera Visitor');
  expect((await get(`/camps/${camp.id}/roster?q=vera+visitor`)).items).toMatchObject([
    { presence: 'onSite' },
  ]);

  await press('Import, export and print');
  await press('Export for Excel');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.lastCall;
  expect(uri).toContain(`${camp.title} - Roster.xlsx`);
  expect(Buffer.from(disk.files.get(uri)).toString('latin1')).toMatch(/^PK.*xl\/workbook\.xml/s);
});

test('the roster opens with no server though it was never opened before, and goes at sign-out', async () => {
  const camp = await signInAs('organizer');
  const people = [{ name: 'Zia Quill', isChild: true, notes: 'Sleepwalks' }];
  await post(`/camps/${camp.id}/households`, { phone: '555 7788', people });
  await launch();
  await waitFor(() => expect(onDisk()).toContain('Sleepwalks'));

  screen.unmount();
  cache.clear();
  setAirplaneMode(true);
  await launch('Roster', { campId: camp.id });
  fireEvent.changeText(await screen.findByLabelText('Name, phone or ticket number'), '7788');
  expect(await screen.findByText('Sleepwalks')).toBeOnTheScreen();
  expect(screen.getByText(/This device’s copy from/)).toBeOnTheScreen();

  await signOut();
  expect(onDisk()).not.toContain('Sleepwalks');
});
