// A day, typed or picked from a month. The browser's own input would write it in the browser's language and look.
import { dateSchema, formatDate, t } from '@vanward/shared';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/ui';
import { useAnchor } from '../../../components/ui/overlays/useAnchor';
import MonthPicker from '../../../components/ui/pickers/MonthPicker';
import { readTypedDate } from '../../../helpers/typedDate';
import { useToday } from '../../../hooks/useNow';
import type { TimePickerProps } from '../../types';
import TypedInput from './TypedInput';

export default function DateInput(props: TimePickerProps) {
  const { value, onChange, disabled } = props;
  const today = useToday();
  const { ref, anchor, open, close } = useAnchor();
  const date = dateSchema.safeParse(value).data;
  return (
    <View ref={ref}>
      <TypedInput
        {...props}
        value={date ? formatDate(date, 'compact') : value}
        read={text => readTypedDate(text, today)}
        trailing={
          <IconButton
            icon={CalendarDays}
            label={t('Choose from a calendar')}
            aria-haspopup="dialog"
            disabled={disabled}
            onPress={open}
            style={styles.button}
          />
        }
      />
      {anchor && (
        <MonthPicker
          anchor={anchor}
          value={date ?? today}
          today={today}
          onChange={onChange}
          onClose={close}
        />
      )}
    </View>
  );
}

// The widest date needs this much more on a small phone.
const styles = StyleSheet.create({
  button: { marginLeft: -6, marginRight: -1 },
});
