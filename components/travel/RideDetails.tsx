import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CallRow } from '@/components/ui/CallRow';
import { Fact, Note } from '@/components/ui/Note';
import { Scroller } from '@/components/ui/Scroller';
import { useMyId } from '@/hooks/account';
import { useSeenNotices } from '@/hooks/rideNotices';
import { useRefreshAtDeparture, useVehicles } from '@/hooks/travel';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import type { Ride } from '@/types/travel';
import { formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';
import { canSeatAtOnce } from '@/utils/seats';
import { DriverActions } from './DriverActions';
import { PassengerList } from './PassengerList';
import { HouseholdPicker, MemberPicker, RosterPicker } from './PassengerPickers';
import { describePlace } from './PickupField';
import { RideEditor } from './RideEditor';
import { RideStatus } from './RideRow';

export function RideDetails({ camp, ride }: { camp: Camp; ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const vehicles = useVehicles().data;
  const [sheet, setSheet] = useState<'request' | 'addFamily' | 'invite' | 'seatSomeone' | 'edit'>();
  const close = (): void => setSheet(undefined);
  const isDriver = ride.driverId === useMyId();
  const { pickupLabel: label, pickupLat: lat, pickupLng: lng, status } = ride;
  const place = label
    ? describePlace({ label, lat: lat ?? 0, lng: lng ?? 0 })
    : t('ride.near', { town: ride.town });
  useSeenNotices(ride.id);
  useRefreshAtDeparture(camp.id, [ride]);

  return (
    <Scroller contentContainerClassName="pb-6">
      <View className="gap-3 bg-surface p-4">
        <View className="items-start">
          <RideStatus ride={ride} />
        </View>
        <Fact icon="time-outline" text={formatMoment(ride.departAt, camp.timeZone, language)} />
        <Fact
          icon="person-outline"
          text={t('travel.driver', { name: ride.driverName || t('common.deletedPerson') })}
        />
        <Fact icon="car-outline" text={joinDetails(ride.vehicleModel, ride.plate)} />
        <Fact
          icon="location-outline"
          text={ride.direction === 'toCamp' ? place : t('ride.destination', { place })}
        />
        {ride.seats.some(({ mine, endedBy }) => mine && endedBy === 'departure') && !isDriver && (
          <Note tone="warning" text={t('ride.leftBehind')} />
        )}
        {!isDriver && status === 'open' && camp.role !== 'visitor' && (
          <Button
            kind={ride.seats.length > 0 ? 'soft' : 'filled'}
            icon="hand-left-outline"
            label={t('ride.request')}
            onPress={() => setSheet('request')}
          />
        )}
        {camp.role === 'organizer' && canSeatAtOnce(ride) && (
          <Button
            kind="soft"
            icon="person-add-outline"
            label={t('ride.seatSomeone')}
            onPress={() => setSheet('seatSomeone')}
          />
        )}
        {status === 'full' && ride.seats.length === 0 && <Note text={t('ride.fullHint')} />}
      </View>
      {!isDriver && <CallRow name={ride.driverName} phone={ride.driverPhone ?? null} />}
      <PassengerList camp={camp} ride={ride} isDriver={isDriver} />
      {isDriver && <DriverActions camp={camp} ride={ride} onOpen={setSheet} />}
      {(sheet === 'request' || sheet === 'addFamily') && (
        <HouseholdPicker ride={ride} title={t(`ride.${sheet}`)} onClose={close} />
      )}
      {sheet === 'invite' && <MemberPicker ride={ride} title={t('ride.invite')} onClose={close} />}
      {sheet === 'seatSomeone' && <RosterPicker ride={ride} title={t('ride.seatSomeone')} onClose={close} />}
      {sheet === 'edit' && vehicles && (
        <RideEditor camp={camp} item={ride} vehicles={vehicles} onClose={close} />
      )}
    </Scroller>
  );
}
