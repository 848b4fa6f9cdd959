// A month of days to pick from, by press or by arrow keys.
import { addDays, formatDate, startOfWeek, t } from '@vanward/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type KeyboardEvent } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { takeFocus } from '../../../helpers/keys/takeFocus';
import {
  startOfLastMonth,
  startOfMonth,
  startOfNextMonth,
} from '../../../helpers/months';
import { radius, space, TARGET, TIGHT_GROWTH } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppText from '../content/AppText';
import Button from '../controls/Button';
import { buttonColours } from '../controls/buttonColours';
import IconButton from '../controls/IconButton';
import PressArea from '../controls/PressArea';

interface MonthGridProps {
  value: string;
  today: string;
  onChange: (date: string) => void;
}

const KEY_MOVES: Record<string, (date: string) => string> = {
  ArrowLeft: date => addDays(date, -1),
  ArrowRight: date => addDays(date, 1),
  ArrowUp: date => addDays(date, -7),
  ArrowDown: date => addDays(date, 7),
  PageUp: startOfLastMonth,
  PageDown: startOfNextMonth,
};

const datesFrom = (first: string, length: number, step: number) =>
  Array.from({ length }, (_, index) => addDays(first, index * step));

export default function MonthGrid({ value, today, onChange }: MonthGridProps) {
  const looks = buttonColours(useTheme());
  // The one day that Tab stops at. The month's buttons move it, and keep the focus.
  const [cursor, setCursor] = useState({ date: value, focused: true });
  const month = startOfMonth(cursor.date);
  const firstShown = startOfWeek(month);

  const lookOf = (date: string) => {
    if (date === value) return looks.primary;
    if (date === today) return looks.tinted;
    return startOfMonth(date) === month ? undefined : looks.quiet;
  };
  const handleKeyDown = (event: KeyboardEvent) => {
    const date = KEY_MOVES[event.key]?.(cursor.date);
    if (!date) return;
    event.preventDefault();
    setCursor({ date, focused: true });
  };
  const turnTo = (date: string) => setCursor({ date, focused: false });
  return (
    <ScrollView contentContainerStyle={styles.grid}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('Previous month')}
          onPress={() => turnTo(startOfLastMonth(month))}
        />
        <AppText
          variant="heading"
          centred
          aria-live="polite"
          style={styles.cell}
        >
          {formatDate(month, 'monthAndYear')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('Next month')}
          onPress={() => turnTo(startOfNextMonth(month))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {datesFrom(firstShown, 7, 1).map(date => (
          <AppText
            key={date}
            variant="caption"
            tone="neutral"
            centred
            maxFontSizeMultiplier={TIGHT_GROWTH}
            style={styles.cell}
          >
            {formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>
      {datesFrom(firstShown, 6, 7).map(weekStart => (
        <View key={weekStart} style={styles.row}>
          {datesFrom(weekStart, 7, 1).map(date => (
            <PressArea
              key={date}
              ref={date === cursor.date && cursor.focused ? takeFocus : null}
              tabIndex={date === cursor.date ? 0 : -1}
              aria-label={formatDate(date, 'fullWithYear')}
              aria-pressed={date === value}
              dataSet={{ filled: lookOf(date)?.fill }}
              fill={lookOf(date)?.fill}
              onKeyDown={handleKeyDown}
              onPress={() => onChange(date)}
              style={[styles.cell, styles.day]}
            >
              <AppText
                variant="row"
                colour={lookOf(date)?.ink}
                tabular
                centred
                maxFontSizeMultiplier={TIGHT_GROWTH}
              >
                {formatDate(date, 'day')}
              </AppText>
            </PressArea>
          ))}
        </View>
      ))}
      <Button
        variant="plain"
        label={t('Go to today')}
        onPress={() => onChange(today)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { padding: space.s },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: space.xs },
  cell: { flex: 1 },
  day: {
    justifyContent: 'center',
    minHeight: TARGET,
    borderRadius: radius.control,
  },
});
