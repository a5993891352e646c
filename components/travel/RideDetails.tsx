import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { actOnRide } from '@/api/travel';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { CallRow } from '@/components/ui/CallRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { Fact, Note } from '@/components/ui/Note';
import { Scroller } from '@/components/ui/Scroller';
import { SectionTitle } from '@/components/ui/Text';
import { useMyId } from '@/hooks/account';
import { useVehicles } from '@/hooks/travel';
import { useLanguage } from '@/stores/preferences';
import type { Camp } from '@/types/camps';
import type { Ride } from '@/types/travel';
import { formatMoment } from '@/utils/campTime';
import { joinDetails } from '@/utils/joinDetails';
import { PassengerList } from './PassengerList';
import { HouseholdPicker, MemberPicker } from './PassengerPickers';
import { describePlace } from './PickupField';
import { RideEditor } from './RideEditor';
import { RideStatus } from './RideRow';

export function RideDetails({ camp, ride }: { camp: Camp; ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const vehicles = useVehicles().data;
  const [sheet, setSheet] = useState<'request' | 'addFamily' | 'invite' | 'edit'>();
  const close = (): void => setSheet(undefined);
  const isDriver = ride.driverId === useMyId();
  const { pickupLabel: label, pickupLat: lat, pickupLng: lng, status } = ride;
  const missing = ride.seats
    .filter((seat) => seat.status === 'confirmed' || seat.status === 'invited')
    .map(({ personName }) => personName);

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
          text={
            label
              ? describePlace({ label, lat: lat ?? 0, lng: lng ?? 0 })
              : t('ride.near', { town: ride.town })
          }
        />
        {!isDriver && status === 'open' && (
          <Button
            kind={ride.seats.length > 0 ? 'soft' : 'filled'}
            icon="hand-left-outline"
            label={t('ride.request')}
            onPress={() => setSheet('request')}
          />
        )}
        {status === 'full' && ride.seats.length === 0 && <Note text={t('ride.fullHint')} />}
      </View>
      {!isDriver && <CallRow name={ride.driverName} phone={ride.driverPhone ?? null} />}
      <PassengerList camp={camp} ride={ride} isDriver={isDriver} />
      {isDriver && status !== 'cancelled' && !ride.markedDeparted && (
        <>
          <SectionTitle>{t('ride.yours')}</SectionTitle>
          {status === 'open' && (
            <MenuRow
              icon="people-outline"
              label={t('ride.addFamily')}
              onPress={() => setSheet('addFamily')}
            />
          )}
          {status === 'open' && (
            <MenuRow icon="person-add-outline" label={t('ride.invite')} onPress={() => setSheet('invite')} />
          )}
          <MenuRow icon="create-outline" label={t('ride.edit')} onPress={() => setSheet('edit')} />
          <ActionRow
            icon="navigate-outline"
            label={t('ride.depart')}
            question={
              missing.length > 0
                ? t('ride.departWithout', { names: missing.join(', ') })
                : t('ride.departQuestion')
            }
            perform={() => actOnRide(ride.id, 'depart')}
            refresh={['rides']}
          />
          <ActionRow
            destructive
            icon="close-circle-outline"
            label={t('ride.cancel')}
            question={t('ride.cancelQuestion')}
            perform={() => actOnRide(ride.id, 'cancel')}
            refresh={['rides', 'tickets']}
          />
        </>
      )}
      {(sheet === 'request' || sheet === 'addFamily') && (
        <HouseholdPicker ride={ride} title={t(`ride.${sheet}`)} onClose={close} />
      )}
      {sheet === 'invite' && <MemberPicker ride={ride} title={t('ride.invite')} onClose={close} />}
      {sheet === 'edit' && vehicles && (
        <RideEditor camp={camp} item={ride} vehicles={vehicles} onClose={close} />
      )}
    </Scroller>
  );
}
