// Date and time fields that open the system's pickers.
import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import {
  currentLocale,
  formatClockTime,
  formatDate,
  hasTwelveHourClock,
  t,
  toIso,
  weekdaysInOrder,
  type Weekday,
} from '@vanward/shared';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { AppText, Button, FormSheet, PressArea } from '../../../components/ui';
import { space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { useFieldBox } from '../../common/useFieldBox';
import type { TimePickerProps } from '../../types';

const noonOn = (day: string) => new Date(`${day}T12:00:00Z`);

/** The library counts from Sunday as 0. */
const pickerWeekday = (weekday: Weekday) =>
  (Number(weekday) % 7) as AndroidNativeProps['firstDayOfWeek'];

// The pickers run in UTC, so that what they show is the text itself, whatever the phone's zone.
const MODES = {
  date: {
    placeholder: () => t('Choose a date'),
    toDate: (day: string | null) =>
      noonOn(day ?? toIso(Date.now()).slice(0, 10)),
    toText: (date: Date) => toIso(date).slice(0, 10),
    describe: (day: string) => formatDate(day, 'mediumWithYear'),
  },
  time: {
    placeholder: () => t('Choose a time'),
    toDate: (time: string | null) =>
      new Date(`2000-01-01T${time ?? '09:00'}:00Z`),
    toText: (date: Date) => toIso(date).slice(11, 16),
    describe: formatClockTime,
  },
};

export function DateButton(props: TimePickerProps) {
  return <PickerButton mode="date" {...props} />;
}

export function TimeButton(props: TimePickerProps) {
  return <PickerButton mode="time" {...props} />;
}

interface PickerButtonProps extends TimePickerProps {
  mode: keyof typeof MODES;
}

function PickerButton({
  mode,
  value,
  onChange,
  accessibilityLabel,
  clearable,
  invalid,
  disabled,
}: PickerButtonProps) {
  const { colours, dark } = useTheme();
  const { backgroundColor, ...box } = useFieldBox({ invalid, disabled });
  const [draft, setDraft] = useState<Date | null>(null);
  const { placeholder, toDate, toText, describe } = MODES[mode];
  const text = value ? describe(value) : placeholder();
  const options = { mode, timeZoneName: 'UTC' };

  function finish(date: Date | null) {
    setDraft(null);
    onChange(date && toText(date));
  }

  function handlePress() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setDraft(toDate(value));
    DateTimePickerAndroid.open({
      ...options,
      value: toDate(value),
      is24Hour: !hasTwelveHourClock(),
      firstDayOfWeek: pickerWeekday(weekdaysInOrder()[0]!),
      positiveButton: { label: t('OK') },
      negativeButton: { label: t('Cancel') },
      neutralButton: clearable ? { label: t('Clear') } : undefined,
      onValueChange: (_, date) => finish(date),
      onNeutralButtonPress: () => finish(null),
    });
  }

  return (
    <>
      <PressArea
        aria-label={`${accessibilityLabel}: ${text}`}
        disabled={disabled}
        fill={backgroundColor}
        onPress={handlePress}
        style={[box, styles.button]}
      >
        <AppText
          variant="input"
          tone={value && !disabled ? undefined : 'neutral'}
        >
          {text}
        </AppText>
      </PressArea>
      {draft && (
        <FormSheet
          title={accessibilityLabel}
          action={{ label: t('Done'), onPress: () => finish(draft) }}
          onClose={() => setDraft(null)}
        >
          <DateTimePicker
            {...options}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={currentLocale()}
            themeVariant={dark ? 'dark' : 'light'}
            accentColor={colours.link}
            onValueChange={(_, date) => setDraft(date)}
            style={styles.picker}
          />
          {clearable && (
            <Button
              variant="secondary"
              label={t('Clear')}
              onPress={() => finish(null)}
            />
          )}
        </FormSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: space.m },
  picker: { alignSelf: 'center' },
});
