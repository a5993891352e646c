import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Command } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { RowList } from '@/components/ui/Scroller';
import { SectionTitle } from '@/components/ui/Text';
import { useMyId } from '@/hooks/account';
import { useRefreshAtDeparture } from '@/hooks/travel';
import { useEditor } from '@/hooks/useEditor';
import type { Camp } from '@/types/camps';
import type { Ride, Vehicle } from '@/types/travel';
import { joinDetails } from '@/utils/joinDetails';
import { byDeparture } from '@/utils/rideDays';
import { RideNotices } from './RideNotices';
import { RideRow } from './RideRow';
import { VehicleEditor } from './VehicleEditor';

interface Props {
  rides: Ride[];
  vehicles: Vehicle[];
  camp: Camp;
  offer: Command;
}

export function TravelList({ rides, vehicles, camp: { id: campId, timeZone }, offer }: Props): ReactNode {
  const { t } = useTranslation();
  const myId = useMyId();
  const editor = useEditor(vehicles);
  useRefreshAtDeparture(
    campId,
    rides.filter(({ driverId, seats }) => driverId === myId || seats.length > 0),
  );
  // A seat that someone else ended stays here, since the app may have been closed when it happened.
  const mySeats = rides.flatMap((ride) =>
    ride.seats
      .filter(({ mine, endedBy }) => mine && endedBy !== 'passenger' && endedBy !== 'registration')
      .map((seat) => ({ ride, seat })),
  );
  const lateness = ({ driverId, status }: Ride): number =>
    driverId === myId ? 0 : 1 + Number(status === 'departed');
  const listed = rides
    .filter(({ status }) => status !== 'cancelled')
    .sort((a, b) => lateness(a) - lateness(b) || byDeparture(a, b));

  return (
    <>
      <RowList
        data={listed}
        renderItem={({ item }) => <RideRow ride={item} timeZone={timeZone} />}
        ListEmptyComponent={<EmptyState icon="car-outline" text={t('travel.empty')} command={offer} />}
        ListHeaderComponent={
          <>
            <RideNotices campId={campId} rides={rides} />
            <SectionTitle>{t('travel.myVehicle')}</SectionTitle>
            {vehicles.map((vehicle) => (
              <MenuRow
                key={vehicle.id}
                icon="car-outline"
                label={vehicle.model}
                detail={joinDetails(vehicle.plate, t('vehicle.seatCount', { count: vehicle.seats }))}
                onPress={() => editor.edit(vehicle)}
              />
            ))}
            <MenuRow icon="add" label={t('vehicle.register')} onPress={editor.create} />
            {mySeats.length > 0 && <SectionTitle>{t('travel.mySeats')}</SectionTitle>}
            {mySeats.map(({ ride, seat }) => (
              <RideRow
                key={seat.id}
                ride={ride}
                seat={seat}
                passenger={seat.personName}
                timeZone={timeZone}
              />
            ))}
            <SectionTitle>{t('travel.allRides')}</SectionTitle>
          </>
        }
      />
      {editor.props && <VehicleEditor {...editor.props} />}
    </>
  );
}
