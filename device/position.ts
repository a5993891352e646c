import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export const isLocationDenied = async (): Promise<boolean> =>
  (await getForegroundPermissionsAsync()).status === PermissionStatus.DENIED;

/** Null when the user says no. */
export async function currentPosition(): Promise<{ lat: number; lng: number } | null> {
  if (!(await requestForegroundPermissionsAsync()).granted) return null;
  const { coords } = await getCurrentPositionAsync();
  return { lat: coords.latitude, lng: coords.longitude };
}
