import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips } from '@/components/ui/Chips';
import { TextField } from '@/components/ui/Fields';
import { useTimeZones } from '@/hooks/camps';
import type { FieldState } from '@/hooks/useForm';
import { filterBySearch } from '@/utils/searchText';

const MAX_SUGGESTIONS = 5;

export function TimeZoneField(field: FieldState<string>): ReactNode {
  const { t } = useTranslation();
  const zones = useTimeZones().data?.map(({ id }) => id) ?? [];
  const suggestions = zones.includes(field.value)
    ? []
    : filterBySearch(zones, field.value, String).slice(0, MAX_SUGGESTIONS);
  return (
    <View>
      <TextField
        label={t('campForm.timeZone')}
        hint={t('campForm.timeZoneHint')}
        icon="globe-outline"
        autoCapitalize="none"
        autoCorrect={false}
        {...field}
      />
      {suggestions.length > 0 && (
        <Chips label={t('common.suggestions')} options={suggestions} labelOf={String} {...field} />
      )}
    </View>
  );
}
