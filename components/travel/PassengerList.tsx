import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Portrait } from '@/components/ui/Portrait';
import { SectionTitle } from '@/components/ui/Text';
import { rideStation } from '@/hooks/gate';
import { boardingCount } from '@/hooks/travel';
import { useScanDesk } from '@/hooks/useScanDesk';
import type { Camp } from '@/types/camps';
import type { Ride, Seat } from '@/types/travel';
import { joinDetails } from '@/utils/joinDetails';
import { awaitsFamily, hasTicket } from '@/utils/seats';
import { SeatState } from './RideRow';
import { SeatSheet } from './SeatSheet';

export function PassengerList({
  camp,
  ride,
  isDriver,
}: {
  camp: Camp;
  ride: Ride;
  isDriver: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const desk = useScanDesk(rideStation(camp, ride.id));
  const [openedId, setOpenedId] = useState<string>();
  const opened = ride.seats.find(({ id }) => id === openedId);
  const isOrganizer = camp.role === 'organizer';
  const canBoard = (isDriver || isOrganizer) && ride.seats.some(hasTicket);
  const awaitsMe = (seat: Seat): boolean =>
    seat.mine
      ? seat.status === 'invited' || awaitsFamily(ride, seat)
      : isDriver && seat.status === 'requested';
  if (ride.seats.length === 0) return null;
  return (
    <>
      <SectionTitle>
        {joinDetails(t('ride.passengers'), canBoard && t('scanner.boarding.count', boardingCount(ride)))}
      </SectionTitle>
      {ride.seats.map((seat) => (
        <Fragment key={seat.id}>
          <ListRow
            leading={<Portrait name={seat.personName} />}
            title={seat.personName || t('common.deletedPerson')}
            detail={
              seat.mine || [seat.personName, ''].includes(seat.householdName)
                ? undefined
                : t('seat.household', { name: seat.householdName })
            }
            tags={<SeatState ride={ride} seat={seat} timeZone={camp.timeZone} />}
            onPress={() => setOpenedId(seat.id)}
          />
          {awaitsMe(seat) && (
            <View className="bg-surface px-4 py-2">
              <Button label={t('seat.answer')} onPress={() => setOpenedId(seat.id)} />
            </View>
          )}
        </Fragment>
      ))}
      {canBoard && (
        <View className="bg-surface p-4">
          <Button
            icon="scan-outline"
            label={t('ride.scan')}
            onPress={() => navigation.navigate('Boarding', { campId: camp.id, id: ride.id })}
          />
        </View>
      )}
      {opened && (
        <SeatSheet
          ride={ride}
          seat={opened}
          desk={desk}
          isDriver={isDriver}
          isOrganizer={isOrganizer}
          onClose={() => setOpenedId(undefined)}
        />
      )}
    </>
  );
}
