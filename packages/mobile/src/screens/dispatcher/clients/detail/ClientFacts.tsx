// Who and where a client is, and how they are usually served.
import {
  describeWeekHours,
  formatDuration,
  labelled,
  learningApi,
  t,
  TASK_TYPES,
  type ClientDetail,
} from '@vanward/shared';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Timer from 'lucide-react-native/icons/timer';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import OfflineBanner from '../../../../components/layout/OfflineBanner';
import CallButton from '../../../../components/door/CallButton';
import { describeDurationSource } from '../../../../components/learning/useUsualDuration';
import DriverMark from '../../../../components/tasks/DriverMark';
import {
  AppText,
  Card,
  IconTile,
  ListRow,
  type IconShape,
} from '../../../../components/ui';
import { useDevice } from '../../../../device/DeviceProvider';
import { typeLabels } from '../../../../helpers/words/taskTypes';
import { useApiQuery } from '../../../../hooks/server/useApiQuery';
import { useAppSelector } from '../../../../store/hooks';
import { selectDrivers } from '../../../../store/live/liveSelectors';
import { space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';

interface ClientFactsProps {
  client: ClientDetail;
  /** Stands below their name. */
  children?: ReactNode;
}

const tile = (icon: IconShape) => (
  <IconTile icon={icon} tone="neutral" size={32} />
);

export default function ClientFacts({ client, children }: ClientFactsProps) {
  const {
    id,
    name,
    address,
    lat,
    lng,
    phone,
    email,
    notes,
    openingHours,
    durationMin,
  } = client;
  const { MapView } = useDevice();
  const { colours } = useTheme();
  const drivers = useAppSelector(selectDrivers);
  const chosen = drivers.find(driver => driver.id === client.usualDriverId);
  const usual =
    chosen ?? drivers.find(driver => driver.id === client.recentDriverId);
  const [contact, otherContact] = [phone, email].filter(line => line !== null);
  const { data: durations } = useApiQuery(learningApi.durations, {
    query: { clientId: id },
  });
  const marks = useMemo(
    () => ({
      pins: [
        {
          id,
          lat,
          lng,
          title: name,
          label: '',
          look: 'open' as const,
          colour: colours.primary,
        },
      ],
      fit: { key: `${lat} ${lng}`, points: [{ lat, lng }] },
    }),
    [id, lat, lng, name, colours.primary]
  );

  return (
    <View style={styles.facts}>
      <OfflineBanner />
      <View>
        <AppText variant="display" level={2} selectable>
          {name}
        </AppText>
        <AppText tone="neutral" selectable>
          {client.formerNumbers.length > 0
            ? t('No. {number}, and formerly {formerNumbers}', {
                number: client.number,
                formerNumbers: client.formerNumbers.join(', '),
              })
            : t('No. {number}', { number: client.number })}
        </AppText>
      </View>
      {children}
      <Card rows>
        <View style={styles.map}>
          <MapView accessibilityLabel={t('Map of the address')} {...marks} />
        </View>
        <ListRow
          leading={tile(MapPin)}
          title={address}
          detail={
            client.pinSource === 'street'
              ? t('The pin marks only the street')
              : null
          }
        />
        {!!contact && (
          <ListRow
            leading={tile(UserRound)}
            title={contact}
            detail={otherContact}
            trailing={!!phone && <CallButton phone={phone} />}
            style={styles.contact}
          />
        )}
        {!!notes && (
          <ListRow
            leading={tile(KeyRound)}
            title={notes}
            detail={t('Standing note')}
          />
        )}
        {openingHours && (
          <ListRow
            leading={tile(Clock)}
            title={describeWeekHours(openingHours).join('\n')}
            detail={t('Opening hours')}
          />
        )}
        {durationMin !== null && (
          <ListRow
            leading={tile(Timer)}
            title={formatDuration(durationMin * 60)}
            detail={t('Usual duration')}
          />
        )}
        {TASK_TYPES.map(
          type =>
            durations?.[type].source === 'client' && (
              <ListRow
                key={type}
                leading={tile(Timer)}
                title={labelled(
                  typeLabels()[type],
                  formatDuration(durations[type].durationMin * 60)
                )}
                detail={describeDurationSource(durations[type])}
              />
            )
        )}
        {usual && (
          <ListRow
            leading={<DriverMark driver={usual} />}
            title={usual.name}
            detail={
              chosen
                ? t('Usual driver')
                : t('Usual driver, by their recent tasks')
            }
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.m },
  map: { height: 160 },
  contact: { minHeight: 56, paddingVertical: 6, paddingRight: 6 },
});
