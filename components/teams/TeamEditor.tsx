import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { saveContent } from '@/api/campContent';
import { Field, TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { type ContentEditorProps, useContent, useContentSheet } from '@/hooks/campContent';
import { refuseRepeats } from '@/hooks/refuseRepeats';
import { colors, teamColors } from '@/theme/tokens';

const COLOR_NAMES = Object.keys(teamColors) as (keyof typeof teamColors)[];

export function TeamEditor(props: ContentEditorProps<'teams'>): ReactNode {
  const { t } = useTranslation();
  const { campId, item } = props;
  const others = useContent('teams', campId).data?.filter(({ id }) => id !== item?.id) ?? [];
  // Taken once, since after a lost reply the list holds this form's own team.
  const [takenNames] = useState(others.map(({ name }) => name));
  const sheet = useContentSheet(
    'teams',
    props,
    { name: '', color: teamColors.blue, ...item },
    {
      save(values, submission) {
        for (const taken of takenNames) refuseRepeats('name', [taken, submission.changes.name ?? '']);
        return saveContent('teams', campId, item?.id, values, submission);
      },
    },
  );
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
