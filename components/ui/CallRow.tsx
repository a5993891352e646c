import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ActionRow } from './ActionRow';

export function CallRow({ name, phone }: { name: string; phone: string | null }): ReactNode {
  const { t } = useTranslation();
  if (!phone) return null;
  // In "+33 (0)6…" the zero is only for calls from inside the country.
  const digits = phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
  return (
    <ActionRow
      icon="call-outline"
      label={t('common.call', { name })}
      detail={phone}
      perform={() => Linking.openURL(`tel:${digits}`)}
    />
  );
}
