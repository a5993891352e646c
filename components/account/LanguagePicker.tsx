import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/Chips';
import { useLanguage, usePreferences } from '@/stores/preferences';
import { type Language, LANGUAGES } from '@/types/accounts';

/** Each in its own words, so that it can be found from any other. */
export const languageName = (language: Language): string =>
  ({ en: 'English', pt: 'Português', fr: 'Français' })[language];

export function LanguagePicker(): ReactNode {
  const { t } = useTranslation();
  return (
    <Chips
      label={t('settings.language')}
      options={LANGUAGES}
      labelOf={languageName}
      value={useLanguage()}
      onChange={(language) => usePreferences.setState({ language })}
    />
  );
}
