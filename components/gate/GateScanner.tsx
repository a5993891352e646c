import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { MenuRow } from '@/components/ui/MenuRow';
import { describeCount, rollCallMode, useRecountOnScan } from '@/hooks/rollCalls';
import { useNow } from '@/hooks/useNow';
import { useScanDesk } from '@/hooks/useScanDesk';
import { useLanguage } from '@/stores/preferences';
import { scannerMemory } from '@/stores/scannerMemory';
import type { GateRide, OwnPass } from '@/types/passes';
import type { RollCall } from '@/types/rollCalls';
import type { Arrivals } from '@/types/roster';
import type { Mode, Staff } from '@/types/scanner';
import { dayInZone, formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';
import { ReturnChoice } from './Leaving';
import { ModeSheet } from './ModeSheet';
import { ScannerView } from './ScannerView';

interface Props {
  camp: OwnPass['camp'];
  staff: Staff;
  counts: Arrivals | undefined;
  /** The open ones. */
  rollCalls: RollCall[] | undefined;
  /** Whoever holds the scanner may open a roll call's list of names. */
  seesNames: boolean;
  rides?: GateRide[];
}

const ARRIVING: Mode = { kind: 'checkin' };

/** The scanner of an organizer or a gate pass, whose mode only they change. */
export function GateScanner({ camp, staff, counts, rollCalls, seesNames, rides = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { id: campId, timeZone } = camp;
  const mode = useStore(scannerMemory(staff), ({ modes }) => modes[campId]) ?? ARRIVING;
  const [isChoosing, setChoosing] = useState(false);
  const chooseMode = useCallback(() => setChoosing(true), []);
  // The event itself holds the gate's counts, but not a roll call's or a car's.
  useRecountOnScan(campId, mode.id !== undefined);

  // A choice lasts for its day, so that Saturday's "coming back" is not Sunday's.
  const today = dayInZone(useNow(), timeZone);
  const [plans, setPlans] = useState<Record<string, boolean>>({});
  const isLeaving = mode.kind === 'checkout';
  const desk = useScanDesk(
    { ...mode, campId, timeZone, staff },
    { resumes: true, choices: isLeaving ? { returning: plans[today] } : undefined },
  );

  const listModes = (): Mode[] => [
    { kind: 'checkin', title: t('scanner.checkin.purpose') },
    { kind: 'checkout', title: t('scanner.checkout.purpose') },
    ...(rollCalls ?? []).map(rollCallMode),
    ...rides.map(({ id, driverName, direction, town, departAt }): Mode => ({
      kind: 'boarding',
      id,
      title: joinDetails(
        driverName,
        t(`travel.routes.${direction}`, { town }),
        formatMoment(departAt, timeZone, language),
      ),
    })),
  ];

  function count(): string | undefined {
    if (mode.kind === 'rollCall') {
      const rollCall = rollCalls?.find(({ id }) => id === mode.id);
      return joinDetails(
        rollCall ? describeCount(t, rollCall) : rollCalls && t('rollCall.ended'),
        mode.title,
      );
    }
    if (mode.kind === 'boarding') {
      const ride = rides.find(({ id }) => id === mode.id);
      return ride ? joinDetails(t('scanner.boarding.count', { ...ride }), ride.driverName) : mode.title;
    }
    return counts && t(`scanner.${mode.kind}.count`, { ...counts });
  }

  return (
    <>
      <ScannerView desk={desk} count={count()} onChangeMode={chooseMode}>
        {isLeaving && (
          <View className="items-center px-4">
            <ReturnChoice
              returning={plans[today] ?? today < camp.endDate}
              onChange={(returning) => setPlans({ [today]: returning })}
            />
          </View>
        )}
        {seesNames &&
          rollCalls?.map(({ id, title, unseen }) => (
            <MenuRow
              key={id}
              icon="hand-right-outline"
              label={title}
              detail={t('rollCall.unseen', { total: unseen })}
              onPress={() => navigation.navigate('RollCall', { campId, id }, { pop: true })}
            />
          ))}
      </ScannerView>
      {isChoosing && (
        <ModeSheet station={desk.station} modes={listModes()} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
