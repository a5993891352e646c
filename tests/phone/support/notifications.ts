/** A stand-in for expo-notifications that keeps 64 at most, as iOS does. */
export const system = { isAllowed: true, scheduled: new Map() };

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async () => null;
export const requestPermissionsAsync = async () => ({ granted: system.isAllowed });
export const getAllScheduledNotificationsAsync = async () => [...system.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void system.scheduled.delete(id);

export async function scheduleNotificationAsync(request) {
  if (system.scheduled.size < 64) system.scheduled.set(request.identifier, request);
  return request.identifier;
}
