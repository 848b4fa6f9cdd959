// Who works when in one week. Pressing a day changes it.
import { useNavigation } from '@react-navigation/native';
import {
  addDays,
  driverOn,
  formatDate,
  isOpen,
  startOfWeek,
  t,
  WEEKDAYS,
  type Member,
} from '@vanward/shared';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  Button,
  DateStepper,
} from '../../../../components/ui';
import { nameWeek } from '../../../../helpers/words/nameWeek';
import { useLiveRange } from '../../../../hooks/server/useLiveRange';
import { useToday } from '../../../../hooks/useNow';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';
import { selectBoard } from '../../../../store/board/boardSlice';
import { stopsOf } from '../../../../store/board/changes';
import { useAppSelector } from '../../../../store/hooks';
import { selectDrivers } from '../../../../store/live/liveSelectors';
import { useRoomFor } from '../../../../theme/textScale';
import { space, TIGHT_GROWTH } from '../../../../theme/tokens';
import DateSheet from './DateSheet';
import DayCell from './DayCell';
import WeekRow from './WeekRow';

interface TeamWeekProps {
  isShown: (driver: Member) => boolean;
}

const NAMES_BESIDE_FROM = 1100;
const SEVEN_ACROSS_FROM = 320;
/** The dates are repeated after this many drivers, so that they are never far out of view. */
const DATES_EVERY = 10;

export default function TeamWeek({ isShown }: TeamWeekProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const today = useToday();
  const roomy = useRoomFor(NAMES_BESIDE_FROM);
  const narrowLayout = useRoomFor(SEVEN_ACROSS_FROM) ? 'above' : 'wrapped';
  const layout = roomy ? 'beside' : narrowLayout;
  const drivers = useAppSelector(selectDrivers);
  const board = useAppSelector(selectBoard);
  const [chosen, setChosen] = useState<string>();
  const [opened, setOpened] = useState<{ driverId: string; date: string }>();
  const firstDay = startOfWeek(chosen ?? today);
  const dates = WEEKDAYS.map((_, index) => addDays(firstDay, index));
  useLiveRange(firstDay, dates.at(-1));
  const openedDriver = drivers.find(({ id }) => id === opened?.driverId);
  const openTaskCount = (driverId: string, date: string) =>
    stopsOf(board, { driverId, date }).filter(task => isOpen(task.state))
      .length;

  const renderDate = (date: string) => (
    <View key={date} style={styles.date}>
      <AppText
        variant="label"
        weight={600}
        tone={date === today ? 'info' : undefined}
        centred
        maxFontSizeMultiplier={TIGHT_GROWTH}
      >
        {roomy
          ? formatDate(date, 'weekdayAndDay')
          : `${formatDate(date, 'weekday')}\n${formatDate(date, 'day')}`}
      </AppText>
      {roomy && (
        <AppText variant="detail" tone="neutral" centred>
          {t('{count, number} working', {
            count: drivers.filter(driver => !driverOn(driver, date).off).length,
            context: 'drivers',
          })}
        </AppText>
      )}
    </View>
  );
  const dateRow = <WeekRow layout={layout}>{dates.map(renderDate)}</WeekRow>;
  const renderDriver = (driver: Member) => (
    <WeekRow
      layout={layout}
      heading={
        <>
          <Avatar member={driver} size={roomy ? 32 : 24} />
          <AppText variant="row" numberOfLines={2} style={styles.name}>
            {driver.name}
          </AppText>
        </>
      }
    >
      {dates.map(date => (
        <DayCell
          key={date}
          driver={driver}
          date={date}
          openTaskCount={openTaskCount(driver.id, date)}
          layout={layout}
          onPress={() => setOpened({ driverId: driver.id, date })}
        />
      ))}
    </WeekRow>
  );

  return (
    <View style={{ gap: roomy ? 6 : space.m }}>
      <View style={styles.controls}>
        <DateStepper
          step="week"
          value={chosen ?? today}
          today={today}
          title={nameWeek(firstDay, today)}
          onChange={setChosen}
        />
        {!dates.includes(today) && (
          <Button
            variant="secondary"
            label={t('This week')}
            onPress={() => setChosen(undefined)}
          />
        )}
        <Button
          variant="secondary"
          icon={CalendarOff}
          label={t('Closed days')}
          onPress={() => navigation.navigate('ClosedDays')}
        />
      </View>
      {drivers.filter(isShown).map((driver, index) => (
        <Fragment key={driver.id}>
          {layout !== 'wrapped' && index % DATES_EVERY === 0 && dateRow}
          {renderDriver(driver)}
        </Fragment>
      ))}
      <AppText variant="detail" tone="neutral" style={styles.note}>
        {t(
          'Press a day for time off or other hours. Dates that differ from a driver’s ordinary week are in colour.'
        )}
      </AppText>
      {opened && openedDriver && (
        <DateSheet
          driver={openedDriver}
          date={opened.date}
          openTaskCount={openTaskCount(opened.driverId, opened.date)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    marginBottom: space.s,
  },
  date: { flex: 1 },
  name: { flex: 1 },
  note: { marginTop: space.s },
});
