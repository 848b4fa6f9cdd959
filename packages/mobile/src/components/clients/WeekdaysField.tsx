// A form's field for any of the weekdays, with 1 for Monday.
import { formatWeekday, WEEKDAYS, weekdaysInOrder } from '@vanward/shared';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, useField, type FieldProps } from '../forms';
import { Pill } from '../ui';

const DAYS = WEEKDAYS.map(Number);

export default function WeekdaysField<Values extends FieldValues, Output>(
  field: FieldProps<Values, Output>
) {
  const { value, onChange, frame } = useField(field);
  const chosen = value as number[];
  return (
    <FieldFrame {...frame}>
      <View role="group" aria-label={field.label} style={styles.days}>
        {weekdaysInOrder()
          .map(Number)
          .map(day => (
            <Pill
              even
              key={day}
              label={formatWeekday(day)}
              selected={chosen.includes(day)}
              onPress={() =>
                onChange(
                  DAYS.filter(each => chosen.includes(each) !== (each === day))
                )
              }
            />
          ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap' },
});
