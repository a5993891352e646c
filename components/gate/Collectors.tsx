import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallFailure } from '@/api/failure';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/Fields';
import { FormSheet } from '@/components/ui/FormSheet';
import { Note } from '@/components/ui/Note';
import { Text } from '@/components/ui/Text';
import { useCameraCover } from '@/hooks/useCameraReadings';
import { useForm } from '@/hooks/useForm';
import type { Desk } from '@/hooks/useScanDesk';
import type { Attempt } from '@/stores/scanDesk';
import type { InvalidVerdict } from '@/types/gate';
import type { Problem } from '@/types/refusals';
import { LIMITS } from '@/utils/limits';

interface Props {
  desk: Desk;
  attempt: Attempt;
  verdict: InvalidVerdict;
}

/** An organizer lets a child go with an adult who is not on the list. At a car that adult is the driver. */
function ReleaseSheet({ desk, attempt, verdict, onClose }: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  useCameraCover();
  const { notes, personName } = verdict;
  const isAtCar = attempt.station.kind === 'boarding';
  const form = useForm(
    { collectedBy: attempt.choices?.collectedBy ?? '', why: '' },
    async (values) => {
      // To the server a blank is no fault in a field, only another red.
      const [blank, ...others] = (['collectedBy', 'why'] as const)
        .filter((field) => !values[field].trim() && !(isAtCar && field === 'collectedBy'))
        .map((field): Problem => ({ field, reason: 'required' }));
      if (blank) throw new CallFailure({ ...blank, others });
      desk.answer(attempt, isAtCar ? { why: values.why } : values);
    },
    { onDone: onClose },
  );
  return (
    <FormSheet
      title={t('scanner.collect.title', { name: personName })}
      submitLabel={t('scanner.collect.release')}
      form={form}
      onClose={onClose}
    >
      {notes ? <Note tone="warning" icon="document-text-outline" text={notes} /> : null}
      {!isAtCar && (
        <TextField
          label={t('scanner.collect.adult')}
          icon="person-outline"
          autoCapitalize="words"
          autoComplete="off"
          maxLength={LIMITS.name}
          {...form.field('collectedBy')}
        />
      )}
      <TextField
        label={t('scanner.collect.why')}
        hint={t('scanner.collect.whyHint')}
        maxLength={LIMITS.title}
        {...form.field('why')}
      />
    </FormSheet>
  );
}

/** Who may take a child away. The volunteer taps the one who stands there. */
export function Collectors({ desk, attempt, verdict }: Props): ReactNode {
  const { t } = useTranslation();
  const [isReleasing, setReleasing] = useState(false);
  const { kind, staff } = attempt.station;
  const names = kind === 'checkout' ? (verdict.collectors ?? []) : [];
  return (
    <>
      {/* Side by side, so that on a small screen the first name does not pass for the only one. */}
      <View className="flex-row flex-wrap gap-2">
        {names.map((collectedBy) => (
          <View key={collectedBy} className="shrink grow basis-32">
            <Button label={collectedBy} onPress={() => desk.answer(attempt, { collectedBy })} />
          </View>
        ))}
      </View>
      {staff === 'organizer' && (
        <Button
          kind="soft"
          icon="shield-checkmark-outline"
          label={t(names.length > 0 ? 'scanner.collect.someoneElse' : 'scanner.collect.asOrganizer')}
          onPress={() => setReleasing(true)}
        />
      )}
      {staff !== 'organizer' && names.length > 0 && (
        <Text variant="label" tone="warning">
          {t('scanner.collect.othersNeedOrganizer')}
        </Text>
      )}
      {isReleasing && (
        <ReleaseSheet desk={desk} attempt={attempt} verdict={verdict} onClose={() => setReleasing(false)} />
      )}
    </>
  );
}
