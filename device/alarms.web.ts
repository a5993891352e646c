import type { Alarm, AlarmPermission } from './alarms';

const CHECK_EVERY_MS = 5000;
let ticker: ReturnType<typeof setInterval> | undefined;
let checkedAt = Date.now();

export async function askForAlarms(): Promise<AlarmPermission> {
  if (!('Notification' in window && navigator.serviceWorker)) return 'unsupported';
  return (await Notification.requestPermission()) === 'granted' ? 'granted' : 'denied';
}

/** A page cannot schedule a notification, so it watches the clock for as long as it is open. */
export async function setAlarms(alarms: Alarm[]): Promise<void> {
  clearInterval(ticker);
  ticker = setInterval(async () => {
    const due = alarms.filter(({ at }) => at > checkedAt && at <= Date.now());
    checkedAt = Date.now();
    for (const { id, title, body } of due)
      await (await navigator.serviceWorker.ready).showNotification(title, { body, tag: id });
  }, CHECK_EVERY_MS);
}
