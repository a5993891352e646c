import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { BriefCover } from '@/components/ui/PressGuards';
import { Sheet } from '@/components/ui/Sheet';
import type { Desk } from '@/hooks/useScanDesk';
import { refetchLists } from '@/stores/cache';
import type { Person } from '@/types/scanner';
import { VerdictPanel } from './VerdictPanel';

interface Props {
  person: Person;
  desk: Desk;
  canAdmit: boolean;
  canLeave?: boolean;
  details: ReactNode;
  /** The other things that can be done for this person. */
  children: ReactNode;
  onClose(): void;
}

/** A person from a list. Admitting takes a press here, so a stray touch on the list admits nobody. */
export function PersonSheet({
  person,
  desk,
  canAdmit,
  canLeave,
  details,
  children,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { kind } = desk.station;
  const name = person.personName || t('common.deletedPerson');

  function close(): void {
    if (desk.shown) void refetchLists([kind === 'checkin' ? 'gate' : 'rides']);
    desk.show(undefined);
    onClose();
  }

  return (
    <Sheet title={name} onClose={close}>
      {desk.shown ? (
        <View>
          <VerdictPanel key={desk.shownId} desk={desk} attempt={desk.shown} onClose={close} />
          <BriefCover key={desk.shown.at} />
        </View>
      ) : (
        <>
          <View className="gap-3 px-4 pb-3">
            {details}
            {canAdmit && (
              <Button
                kind="success"
                icon="checkmark"
                label={t(`scanner.${kind}.admit`, { name })}
                onPress={() => desk.admit(person)}
              />
            )}
            {canLeave && (
              <Button
                kind={canAdmit ? 'soft' : 'filled'}
                icon="exit-outline"
                label={t('scanner.checkout.admit', { name })}
                onPress={() => desk.admit(person, { station: { ...desk.station, kind: 'checkout' } })}
              />
            )}
          </View>
          {children}
        </>
      )}
    </Sheet>
  );
}
