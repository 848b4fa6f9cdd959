// A month of days to pick from.
import { addDays, formatDate, startOfWeek } from '@vanward/shared';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space, TARGET } from '../../../theme/tokens';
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

const firstOfMonth = (date: string) => `${date.slice(0, 8)}01`;

const datesFrom = (first: string, length: number, step: number) =>
  Array.from({ length }, (_, index) => addDays(first, index * step));

export default function MonthGrid({ value, today, onChange }: MonthGridProps) {
  const looks = buttonColours(useTheme());
  const [month, setMonth] = useState(firstOfMonth(value));
  const firstMonday = startOfWeek(month);

  const lookOf = (date: string) => {
    if (date === value) return looks.primary;
    if (date === today) return looks.tinted;
    return firstOfMonth(date) === month ? undefined : looks.quiet;
  };
  return (
    <ScrollView contentContainerStyle={styles.grid}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
        />
        <AppText
          variant="heading"
          centred
          aria-live="polite"
          style={styles.cell}
        >
          {formatDate(month, 'LLLL yyyy')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => setMonth(firstOfMonth(addDays(month, 31)))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {datesFrom(firstMonday, 7, 1).map(date => (
          <AppText
            key={date}
            variant="caption"
            tone="neutral"
            centred
            style={styles.cell}
          >
            {formatDate(date, 'ccc')}
          </AppText>
        ))}
      </View>
      {datesFrom(firstMonday, 6, 7).map(monday => (
        <View key={monday} style={styles.row}>
          {datesFrom(monday, 7, 1).map(date => (
            <PressArea
              key={date}
              aria-label={formatDate(date, 'cccc d LLLL yyyy')}
              aria-pressed={date === value}
              fill={lookOf(date)?.fill}
              onPress={() => onChange(date)}
              style={[styles.cell, styles.day]}
            >
              <AppText variant="row" colour={lookOf(date)?.ink} tabular centred>
                {formatDate(date, 'd')}
              </AppText>
            </PressArea>
          ))}
        </View>
      ))}
      <Button
        variant="plain"
        label="Go to today"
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
