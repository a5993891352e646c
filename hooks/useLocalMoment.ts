import { getCalendars } from 'expo-localization';
import { useLanguage } from '@/stores/preferences';
import { formatMoment } from '@/utils/campTime';

/** Formats in the device's own zone, for a time that belongs to no camp. */
export function useLocalMoment(): (instant: string) => string {
  const language = useLanguage();
  return (instant) => formatMoment(instant, getCalendars()[0].timeZone ?? 'UTC', language);
}
