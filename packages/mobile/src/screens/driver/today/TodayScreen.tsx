// The driver's day: the route on a map, and its stops in order with the next one ready to act on.
import { useNavigation } from '@react-navigation/native';
import { addDays } from '@vanward/shared';
import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import MapLayout from '../../../components/layout/map/MapLayout';
import { TabStrip } from '../../../components/ui';
import { useToday } from '../../../hooks/useNow';
import { useSideways, useWide } from '../../../hooks/useWide';
import type { DriverNavigation } from '../../../navigation/driverRoutes';
import { dueTasks, selectMyTasks } from '../../../store/driver/driverSelectors';
import { useAppSelector } from '../../../store/hooks';
import { useTextScale } from '../../../theme/textScale';
import { space } from '../../../theme/tokens';
import UnsentSheet from '../parts/UnsentSheet';
import DayBanners from './DayBanners';
import DayMap from './DayMap';
import NextStepButtons from './NextStepButtons';
import ShiftToggle from './ShiftToggle';
import StopList from './StopList';
import UnsentButton from './UnsentButton';
import { useDay } from './useDay';

/** In a shorter window the foot of the next stop's card may be out of view. */
const ROOMY_FROM = 830;

export default function TodayScreen() {
  const navigation = useNavigation<DriverNavigation>();
  const wide = useWide();
  const sideways = useSideways();
  const { height } = useWindowDimensions();
  const textScale = useTextScale();
  const roomy = (wide && !sideways) || height / textScale >= ROOMY_FROM;
  const today = useToday();
  const [daysAhead, setDaysAhead] = useState(0);
  const [showingUnsent, setShowingUnsent] = useState(false);
  const day = useDay(addDays(today, daysAhead));
  const leftOpen = dueTasks(useAppSelector(selectMyTasks), today).filter(
    ({ date }) => date === addDays(today, -1)
  ).length;

  const days = [
    {
      value: -1,
      label: leftOpen > 0 ? `Yesterday (${leftOpen} open)` : 'Yesterday',
    },
    { value: 0, label: 'Today' },
    { value: 1, label: 'Tomorrow' },
  ];
  const handleOpen = (taskId: string) =>
    navigation.navigate('DriverTask', { taskId });
  const handleShowUnsent = () => setShowingUnsent(true);
  const nextStep = day.next && (
    <NextStepButtons task={day.next.task} onOpen={handleOpen} />
  );

  return (
    <>
      <MapLayout
        renderMap={insets => (
          <DayMap day={day} insets={insets} onOpen={handleOpen} />
        )}
        sideways={sideways}
        footer={!roomy && nextStep}
        overlay={
          <View style={styles.overlay}>
            <View style={styles.controls}>
              <ShiftToggle />
              <UnsentButton onPress={handleShowUnsent} />
            </View>
            <ScrollView
              style={styles.banners}
              contentContainerStyle={styles.bannerColumn}
            >
              <DayBanners onReviewRefused={handleShowUnsent} />
            </ScrollView>
          </View>
        }
      >
        <View style={wide && styles.wideTabs}>
          <TabStrip
            label="Day"
            options={days}
            value={daysAhead}
            onChange={setDaysAhead}
          />
        </View>
        <StopList day={day} nextStep={roomy && nextStep} onOpen={handleOpen} />
      </MapLayout>
      {showingUnsent && <UnsentSheet onClose={() => setShowingUnsent(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flexShrink: 1, maxWidth: 440, pointerEvents: 'box-none' },
  // They scroll rather than slide under the sheet, with room for their shadows.
  banners: { flexGrow: 0, marginHorizontal: -space.m },
  bannerColumn: {
    gap: space.s,
    paddingVertical: space.s,
    paddingHorizontal: space.m,
  },
  controls: { flexDirection: 'row', gap: space.s, pointerEvents: 'box-none' },
  wideTabs: { paddingTop: space.m },
});
