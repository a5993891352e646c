import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

export interface Alarm {
  id: string;
  at: number;
  title: string;
  body: string;
}

export type AlarmPermission = 'granted' | 'denied' | 'unsupported';

const CHANNEL = 'reminders';
// iOS keeps 64 scheduled notifications and drops the rest.
const MOST_SCHEDULED = 60;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const openChannel = (name: string): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });

export async function askForAlarms(channelName: string): Promise<AlarmPermission> {
  // Android asks the user only once a channel exists.
  if (Platform.OS === 'android') await openChannel(channelName);
  return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** Makes the system's schedule hold the soonest of these. An alarm that changes must change its id. */
export async function setAlarms(alarms: Alarm[]): Promise<void> {
  const now = Date.now();
  const soonest = alarms
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_SCHEDULED);
  // One that is due but still waiting is kept, since Android may deliver it late.
  const wanted = [...soonest, ...alarms.filter(({ at }) => at <= now)].map(({ id }) => id);
  const scheduled = (await Notifications.getAllScheduledNotificationsAsync()).map(
    ({ identifier }) => identifier,
  );
  for (const id of scheduled)
    if (!wanted.includes(id)) await Notifications.cancelScheduledNotificationAsync(id);
  for (const { id, at, title, body } of soonest.filter((alarm) => !scheduled.includes(alarm.id))) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  }
}

/** Android 14 delays reminders until the user allows exact alarms on this page. */
export const openExactAlarmSettings = (): Promise<void> =>
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
