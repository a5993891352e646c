import { afterEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { patch, post, remove } from '@/api/http';
import { signOut } from '@/hooks/account';
import { changeReminders, reminderFor, syncAlarms } from '@/stores/reminders';
import { addDays } from '@/utils/campTime';
import { launch, setAirplaneMode, signInAs } from './support/app';
import { liveEmitter } from './support/emitter';
import { system } from './support/notifications';

// Lisbon's clocks go forward on the morning of 25 March 2040. The phone is in Tokyo.
const CAMP = {
  title: 'Spring',
  organizerName: 'Church',
  place: 'Sintra',
  startDate: '2040-03-24',
  endDate: '2040-03-26',
  capacity: 9,
  timeZone: 'Europe/Lisbon',
  status: 'open',
};
const ITEM = { day: '2040-03-25', start: '10:00', end: '12:00', title: 'Worship', place: 'Tent' };

const setPhoneClock = (time) => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));
const scheduledTimes = () =>
  [...system.scheduled.values()].map(({ trigger }) => new Date(trigger.date).toISOString());
const pressBell = async () => fireEvent.press(await screen.findByLabelText('Remind me of Worship'));

async function openSchedule() {
  await signInAs('organizer');
  const camp = await post('/camps', CAMP);
  const item = await post(`/camps/${camp.id}/schedule`, ITEM);
  await launch('Schedule', { campId: camp.id });
  return item;
}

afterEach(() => {
  system.isAllowed = true;
  Date.now.mockRestore?.();
});

test('with no network, a bell for 10:00 is scheduled at 09:45 in the camp’s zone, across a clock change', async () => {
  expect(new Date().getTimezoneOffset()).toBe(-540);
  await openSchedule();
  setAirplaneMode(true);
  setPhoneClock('2040-03-24T20:00:00Z');
  await pressBell();
  await waitFor(() => expect(scheduledTimes()).toEqual(['2040-03-25T08:45:00.000Z']));
  expect([...system.scheduled.values()]).toMatchObject([
    { content: { title: 'Worship', body: '10:00 · Tent' }, trigger: { type: 'date' } },
  ]);
  fireEvent.press(await screen.findByText('30 min before'));
  await waitFor(() => expect(scheduledTimes()).toEqual(['2040-03-25T08:30:00.000Z']));
  await act(signOut);
  expect(scheduledTimes()).toEqual([]);
});

test('a reminder follows its item when a sync shows that it moved or was deleted', async () => {
  const { id, campId } = await openSchedule();
  await pressBell();
  await patch(`/schedule/${id}`, { start: '11:00' });
  liveEmitter.emit('changed', { topic: 'schedule', campId });
  await waitFor(() => expect(scheduledTimes()).toEqual(['2040-03-25T09:45:00.000Z']));
  await remove(`/schedule/${id}`);
  liveEmitter.emit('changed', { topic: 'schedule', campId });
  await waitFor(() => expect(scheduledTimes()).toEqual([]));
});

test('an item that moves to start within the lead reminds at once', async () => {
  const { id, campId } = await openSchedule();
  setPhoneClock('2040-03-25T08:00:00Z');
  await pressBell();
  await patch(`/schedule/${id}`, { start: '09:10' });
  liveEmitter.emit('changed', { topic: 'schedule', campId });
  await waitFor(() => expect(scheduledTimes()).toEqual(['2040-03-25T08:00:03.000Z']));
});

test('a bell at 09:50 for 10:00 schedules nothing in the past, and says so', async () => {
  await openSchedule();
  setPhoneClock('2040-03-25T08:50:00Z');
  await pressBell();
  expect(await screen.findByText('Too late to remind you 15 minutes before.')).toBeOnTheScreen();
  expect(scheduledTimes()).toEqual([]);
});

test('a denied permission prompts to open Settings', async () => {
  system.isAllowed = false;
  await openSchedule();
  await pressBell();
  expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
  expect(scheduledTimes()).toEqual([]);
});

test('of 80 bells the soonest are scheduled within the system’s limit, and the rest as those pass', async () => {
  const reminders = Array.from({ length: 80 }, (_, id) =>
    reminderFor({ ...ITEM, id, day: addDays(ITEM.day, id) }, 'UTC', 15),
  );
  const times = reminders.map(({ at }) => new Date(at).toISOString());
  await changeReminders(() => [...reminders].reverse());
  expect(scheduledTimes()).toEqual(times.slice(0, 60));
  setPhoneClock(times[29]);
  for (const { notificationId } of reminders.slice(0, 30)) system.scheduled.delete(notificationId);
  await syncAlarms();
  expect(scheduledTimes()).toEqual(times.slice(30));
});
