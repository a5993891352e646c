import { getLocales } from 'expo-localization';
import { declareLanguage } from '@/device/page';
import { i18n } from '@/locales';
import { type Language, LANGUAGES } from '@/types/accounts';
import { persistedStore } from './persisted';

interface Preferences {
  language: Language;
  scannerMuted: boolean;
  reminderLead: number;
}

const [deviceLanguage = 'en'] = getLocales().flatMap(({ languageCode }) =>
  LANGUAGES.filter((ours) => ours === languageCode),
);

export const usePreferences = persistedStore<Preferences>('preferences', {
  language: deviceLanguage,
  scannerMuted: false,
  reminderLead: 15,
});

usePreferences.subscribe(({ language }) => {
  declareLanguage(language);
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

export const useLanguage = (): Language => usePreferences(({ language }) => language);
