// A pin beside the place where drivers keep completing, and one press that moves it there.
import {
  betterPinApi,
  clientApi,
  formatShortDistance,
  haversineM,
  t,
  type BetterPin,
  type Point,
} from '@vanward/shared';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceProvider';
import type { MapPin } from '../../device/types';
import { useApiMutation } from '../../hooks/server/useApiMutation';
import { useAttempt } from '../../hooks/useAttempt';
import { useOrganisation } from '../../hooks/useMembership';
import { useAppDispatch } from '../../store/hooks';
import { refreshQueries } from '../../store/queryCache';
import { space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import ButtonRow from '../layout/ButtonRow';
import { AppText, Button, Card } from '../ui';

interface BetterPinCardProps {
  pin: BetterPin;
}

export default function BetterPinCard({ pin }: BetterPinCardProps) {
  const { address, lat, lng, better, clientName, visits } = pin;
  const { MapView } = useDevice();
  const { colours } = useTheme();
  const { distanceUnit } = useOrganisation();
  const attempt = useAttempt();
  const dispatch = useAppDispatch();
  const [send, busy] = useApiMutation(betterPinApi.answer, betterPinApi.list);
  const marks = useMemo(() => {
    const pins: MapPin[] = [
      {
        id: 'present',
        lat,
        lng,
        label: 'A',
        title: t('The pin'),
        colour: colours.secondaryText,
      },
      {
        id: 'better',
        ...better,
        label: 'B',
        title: t('Where drivers complete'),
        colour: colours.primary,
      },
    ];
    return { pins, fit: { key: `${lat} ${lng}`, points: pins } };
  }, [lat, lng, better, colours]);

  const answer = (moved: Point | null, done: string) =>
    attempt(async () => {
      await send({ body: { address, lat, lng, better: moved } });
      dispatch(refreshQueries([clientApi.get]));
    }, done);
  const distance = formatShortDistance(haversineM(pin, better), distanceUnit);
  return (
    <Card rows>
      <View style={styles.map}>
        <MapView
          accessibilityLabel={t('Map of the pin and the better place')}
          {...marks}
        />
      </View>
      <View style={styles.body}>
        <View style={styles.words}>
          <AppText weight={600}>
            {[clientName, address].filter(Boolean).join(' · ')}
          </AppText>
          <AppText tone="neutral">
            {t(
              '{count, plural, one {On # day, drivers completed at B, which is {distance} from the pin at A.} other {On # days, drivers completed at B, which is {distance} from the pin at A.}}',
              { count: visits, distance }
            )}
          </AppText>
        </View>
        <ButtonRow>
          <Button
            label={t('Move the pin to B')}
            busy={busy}
            onPress={() =>
              answer(better, t('The pin has moved, also for tasks to come'))
            }
          />
          <Button
            variant="secondary"
            label={t('Keep it', { context: 'pin' })}
            disabled={busy}
            onPress={() => answer(null, t('The pin stays where it is'))}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 220 },
  body: { padding: space.l, gap: space.m },
  words: { gap: space.xs },
});
