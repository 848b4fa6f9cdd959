// A trip's parcels, last stop first, ticked off by scan or by hand. Dispatch is told what is missing.
import { formatDate, summariseItems, t, totalQuantity } from '@vanward/shared';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import {
  Button,
  EmptyState,
  ProgressBar,
  TabStrip,
  useConfirm,
} from '../../../components/ui';
import { useAttempt } from '../../../hooks/useAttempt';
import { useSideways, useWide } from '../../../hooks/useWide';
import type { DriverScreenProps } from '../../../navigation/driverRoutes';
import { parcelsTicked, selectEntered } from '../../../store/door/doorSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useTextScale } from '../../../theme/textScale';
import { GUTTER, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { useMyDay } from '../parts/useMyDay';
import ScanPanel from '../scanning/ScanPanel';
import { finishLoading, scanAboard } from './loadingThunks';
import StopParcels from './StopParcels';
import { listTrips, tally, type Line } from './trips';

const missingQuestion = (missing: Line[]) => ({
  title: t(
    '{count, plural, one {Tell dispatch that # item is missing?} other {Tell dispatch that # items are missing?}}',
    { count: totalQuantity(missing) }
  ),
  message: t('Not ticked: {items}. You can come back and add what turns up.', {
    items: summariseItems(missing),
  }),
  confirmLabel: t('Tell dispatch'),
  cancelLabel: t('Keep loading'),
});

/** With less room for the bar, its button goes below it. */
const LEAST_BAR_WIDTH = 150;

export default function LoadVanScreen({
  route: {
    params: { date },
  },
  navigation,
}: DriverScreenProps<'LoadVan'>) {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const { colours } = useTheme();
  const sideways = useSideways();
  const beside = useWide() || sideways;
  const flexBasis = LEAST_BAR_WIDTH * useTextScale();
  const entered = useAppSelector(selectEntered);
  const trips = listTrips(useMyDay(date));
  const [number, setNumber] = useState<number>();
  const trip = trips.find(other => other.number === number) ?? trips[0];
  const handleBack = () => navigation.popTo('Tabs', { screen: 'Today' });
  if (!trip)
    return (
      <ScreenFrame title={t('Load the van')} onBack={handleBack}>
        <EmptyState
          icon={PackageCheck}
          title={t('Nothing to load')}
          message={t('None of the stops still to come on this day has items.')}
        />
      </ScreenFrame>
    );

  const { lines, missing } = tally(trip, entered);
  const total = totalQuantity(lines);
  const aboard = total - totalQuantity(missing);
  const handleFinish = async () => {
    if (missing.length > 0 && !(await confirm(missingQuestion(missing))))
      return;
    await attempt(() => dispatch(finishLoading(trip, date)).then(handleBack));
  };

  return (
    <ScreenFrame
      bare
      title={t('Load the van')}
      subtitle={`${formatDate(date)} · ${t('Last stop first')}`}
      onBack={handleBack}
      footer={
        <Button
          large
          variant={missing.length > 0 ? 'tinted' : 'primary'}
          label={t('Finish loading')}
          onPress={handleFinish}
        />
      }
    >
      <View style={[styles.fill, beside && styles.beside]}>
        <View
          style={[
            beside ? styles.side : styles.top,
            { borderColor: colours.divider },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {trips.length > 1 && (
              <TabStrip
                label={t('Trip')}
                options={trips.map(other => ({
                  value: other.number,
                  label: t('Trip {number}', { number: other.number }),
                }))}
                value={trip.number}
                onChange={setNumber}
              />
            )}
            <ScanPanel
              onScan={code => dispatch(scanAboard(trip, date, code))}
            />
          </ScrollView>
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.content}
        >
          <View style={styles.tally}>
            <View style={[styles.progress, { flexBasis }]}>
              <ProgressBar
                stage={t('{aboard, number} of {total, number} aboard', {
                  aboard,
                  total,
                })}
                share={aboard / total}
              />
            </View>
            <Button
              variant="plain"
              label={t('Tick all')}
              disabled={missing.length === 0}
              onPress={() => dispatch(parcelsTicked(lines))}
              style={styles.tickAll}
            />
          </View>
          {trip.stops.map(stop => (
            <StopParcels key={stop.task.id} {...stop} />
          ))}
        </ScrollView>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  top: { maxHeight: '60%', borderBottomWidth: StyleSheet.hairlineWidth },
  side: { width: '42%', borderRightWidth: StyleSheet.hairlineWidth },
  tally: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.m,
  },
  progress: { flexGrow: 1, flexShrink: 1 },
  tickAll: { paddingHorizontal: space.xs },
  content: {
    gap: space.m,
    paddingVertical: space.m,
    paddingHorizontal: GUTTER,
  },
});
