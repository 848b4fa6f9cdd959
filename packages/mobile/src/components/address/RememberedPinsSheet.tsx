// The pins that the organisation has asked to have remembered: on a map, and each to be forgotten.
import { pinApi, t, type RememberedPin } from '@vanward/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/DeviceProvider';
import type { MapPin } from '../../device/types';
import { useApiMutation } from '../../hooks/server/useApiMutation';
import { useApiQuery } from '../../hooks/server/useApiQuery';
import { useAttempt } from '../../hooks/useAttempt';
import { useSettled } from '../../hooks/useSettled';
import { lightTheme } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  ErrorState,
  FormSheet,
  ListRow,
  SearchField,
  useConfirm,
} from '../ui';

interface RememberedPinsSheetProps {
  onClose: () => void;
}

const TYPING_PAUSE_MS = 200;

const markOf = (
  { key, address, lat, lng }: RememberedPin,
  index: number
): MapPin => ({
  id: key,
  label: String(index + 1),
  title: address,
  lat,
  lng,
  colour: lightTheme.colours.primary,
  look: 'open',
});

export default function RememberedPinsSheet({
  onClose,
}: RememberedPinsSheetProps) {
  const { MapView } = useDevice();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [typed, setTyped] = useState('');
  const q = useSettled(typed, TYPING_PAUSE_MS);
  const { data, error, refetch } = useApiQuery(
    pinApi.list,
    { query: { q } },
    { keepPrevious: true }
  );
  const [forget] = useApiMutation(pinApi.forget, pinApi.list);
  const fit = useMemo(() => {
    const points = data?.pins.map(markOf) ?? [];
    return { key: points.map(point => point.id).join(), points };
  }, [data]);

  const handleForget = async ({ key, address }: RememberedPin) => {
    const sure = await confirm({
      title: t('Forget this pin?'),
      message: t(
        'New tasks at {address} will be placed by the map. Tasks that have this pin keep it.',
        { address }
      ),
      confirmLabel: t('Forget'),
      destructive: true,
    });
    if (sure) await attempt(() => forget({ params: { key } }));
  };
  return (
    <FormSheet
      title={t('Remembered pins')}
      subtitle={t(
        'New tasks at these addresses get your pin instead of the map’s.'
      )}
      width={560}
      onClose={onClose}
    >
      <SearchField
        label={t('Find an address')}
        value={typed}
        onChangeText={setTyped}
      />
      {!data && error && (
        <ErrorState
          title={t('The pins could not be loaded')}
          error={error}
          onRetry={refetch}
        />
      )}
      {data?.total === 0 && (
        <EmptyState
          icon={Bookmark}
          title={
            q ? t('No remembered address matches') : t('No pins are remembered')
          }
          message={t('Place a task’s pin by hand, then press Remember.')}
        />
      )}
      {!!data?.total && (
        <>
          <View style={styles.map}>
            <MapView
              accessibilityLabel={t('Map of the remembered pins')}
              pins={fit.points}
              fit={fit}
            />
          </View>
          <Card rows>
            {data.pins.map((pin, index) => (
              <ListRow
                key={pin.key}
                title={pin.address}
                leading={
                  <AppText variant="row" tone="neutral" tabular>
                    {index + 1}
                  </AppText>
                }
                aside={
                  <Button
                    variant="secondary"
                    label={t('Forget')}
                    aria-label={t('Forget the pin of {address}', {
                      address: pin.address,
                    })}
                    onPress={() => handleForget(pin)}
                  />
                }
              />
            ))}
          </Card>
          {data.total > data.pins.length && (
            <AppText variant="detail" tone="neutral">
              {t(
                'These are the newest of {count, number}. Search to find the others.',
                { count: data.total }
              )}
            </AppText>
          )}
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, overflow: 'hidden', borderRadius: radius.card },
});
