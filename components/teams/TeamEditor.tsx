import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { type ContentEditorProps, useContentSheet } from '@/hooks/campContent';
import { colors, teamColors } from '@/theme/tokens';

const COLOR_NAMES = Object.keys(teamColors) as (keyof typeof teamColors)[];

export function TeamEditor(props: ContentEditorProps<'teams'>): ReactNode {
  const { t } = useTranslation();
  const sheet = useContentSheet('teams', props, { name: '', color: teamColors.blue, ...props.item });
  const color = sheet.form.field('color');
  return (
    <FormSheet {...sheet}>
      <TextField label={t('teams.name')} icon="flag-outline" {...sheet.form.field('name')} />
      <Field label={t('teams.color')} error={color.error}>
        <View role="radiogroup" aria-label={t('teams.color')} className="flex-row flex-wrap gap-2">
          {COLOR_NAMES.map((name) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`teams.colors.${name}`)}
              aria-checked={color.value === teamColors[name]}
              onPress={() => color.onChange(teamColors[name])}
              className="w-11 items-center justify-center rounded-full"
              style={{ backgroundColor: teamColors[name] }}
            >
              {color.value === teamColors[name] && <Icon name="checkmark" size={24} color={colors.surface} />}
            </Touchable>
          ))}
        </View>
      </Field>
    </FormSheet>
  );
}
