// The driver's day: the route on a map, and its stops in order with the next one ready to act on.
import { useNavigation } from '@react-navigation/native';
import { addDays, t } from '@vanward/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapLayout from '../../../components/layout/map/MapLayout';
import ToastSlot from '../../../components/layout/ToastSlot';
import { TabStrip } from '../../../components/ui';
import { useToday } from '../../../hooks/useNow';
import { useSideways, useWide } from '../../../hooks/useWide';
import type { DriverNavigation } from '../../../navigation/driverRoutes';
import { dueTasks, selectMyTasks } from '../../../store/driver/driverSelectors';
import { useAppSelector } from '../../../store/hooks';
import { space } from '../../../theme/tokens';
import FinishSheetOutlet from '../finish/FinishSheetOutlet';
import DayMap from '../parts/DayMap';
import { useMyDay } from '../parts/useMyDay';
import UnsentButton from '../unsent/UnsentButton';
import UnsentSheet from '../unsent/UnsentSheet';
import DayBanners from './banners/DayBanners';
import NextStepButtons from './NextStepButtons';
import ShiftToggle from './ShiftToggle';
import StopList from './stops/StopList';

export default function TodayScreen() {
  const navigation = useNavigation<DriverNavigation>();
  const sideways = useSideways();
  // On a phone the step stays under the thumb, however long the stop's card is.
  const atDesk = useWide() && !sideways;
  const today = useToday();
  // A choice lasts until midnight, so that last night's Tomorrow does not hide this morning's stops.
  const [chosen, choose] = useState({ on: today, daysAhead: 0 });
  const daysAhead = chosen.on === today ? chosen.daysAhead : 0;
  const [showingUnsent, setShowingUnsent] = useState(false);
  const day = useMyDay(addDays(today, daysAhead));
  const leftOpen = dueTasks(useAppSelector(selectMyTasks), today).filter(
    ({ date }) => date === addDays(today, -1)
  ).length;

  const days = [
    {
      value: -1,
      label:
        leftOpen > 0
          ? t(
              '{count, plural, one {Yesterday (# open)} other {Yesterday (# open)}}',
              { count: leftOpen }
            )
          : t('Yesterday'),
    },
    { value: 0, label: t('Today') },
    { value: 1, label: t('Tomorrow') },
  ];
  const handleOpen = (taskId: string) =>
    navigation.navigate('DriverTask', { taskId });
  const handleShowUnsent = () => setShowingUnsent(true);
  const nextStep = day.next && (
    <NextStepButtons day={day} stop={day.next} inCard={atDesk} />
  );

  return (
    <>
      <MapLayout
        renderMap={insets => (
          <DayMap day={day} insets={insets} onOpen={handleOpen} />
        )}
        sideways={sideways}
        footer={!atDesk && nextStep}
        overlayInView
        toastsInOverlay
        overlay={
          <View style={styles.overlay}>
            <View style={styles.controls}>
              <ShiftToggle />
              <UnsentButton onPress={handleShowUnsent} />
            </View>
            <DayBanners onOpen={handleOpen} onShowUnsent={handleShowUnsent} />
            <ToastSlot />
          </View>
        }
      >
        <View style={atDesk && styles.deskTabs}>
          <TabStrip
            label={t('Day')}
            options={days}
            value={daysAhead}
            onChange={ahead => choose({ on: today, daysAhead: ahead })}
          />
        </View>
        <StopList day={day} nextStep={atDesk && nextStep} onOpen={handleOpen} />
      </MapLayout>
      <FinishSheetOutlet />
      {showingUnsent && <UnsentSheet onClose={() => setShowingUnsent(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flexShrink: 1,
    gap: space.s,
    maxWidth: 440,
    marginBottom: space.s,
    pointerEvents: 'box-none',
  },
  controls: { flexDirection: 'row', gap: space.s, pointerEvents: 'box-none' },
  deskTabs: { paddingTop: space.m },
});
