import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Fields';
import { Input } from '@/components/ui/Input';
import type { FieldState } from '@/hooks/useForm';

export function CollectorsField({ value: names, onChange, error }: FieldState<string[]>): ReactNode {
  const { t } = useTranslation();
  return (
    <Field
      label={t('care.collectors')}
      hint={t(names.length > 0 ? 'care.collectorsHint' : 'care.noCollectors')}
      error={error}
    >
      {names.map((name, place) => (
        <View key={place} className="flex-row items-center gap-1">
          <View className="flex-1">
            <Input
              label={t('care.collector', { number: place + 1 })}
              icon="person-outline"
              autoCapitalize="words"
              autoFocus={name === ''}
              value={name}
              onChange={(typed) => onChange(names.map((other, index) => (index === place ? typed : other)))}
            />
          </View>
          <IconButton
            icon="trash-outline"
            label={t('care.removeCollector', { name })}
            onPress={() => onChange(names.filter((_, index) => index !== place))}
          />
        </View>
      ))}
      <Button
        kind="soft"
        icon="add"
        label={t('care.addCollector')}
        onPress={() => onChange([...names, ''])}
      />
    </Field>
  );
}
