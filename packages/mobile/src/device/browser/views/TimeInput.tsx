// A typed time of day. The browser's own input would follow the browser's language, and not the app's.
import {
  clockTimeSchema,
  formatClockTime,
  hasTwelveHourClock,
  t,
} from '@vanward/shared';
import Clock from 'lucide-react-native/icons/clock';
import { readTypedTime } from '../../../helpers/typedTime';
import type { TimePickerProps } from '../../types';
import TypedInput from './TypedInput';

export default function TimeInput(props: TimePickerProps) {
  const time = clockTimeSchema.safeParse(props.value).data;
  // AM and PM need letters on the keypad, and the icon's room on a small phone.
  const lettered = hasTwelveHourClock();
  return (
    <TypedInput
      {...props}
      value={time ? formatClockTime(time) : props.value}
      icon={lettered ? undefined : Clock}
      placeholder={props.clearable ? t('Any time') : t('Time')}
      inputMode={lettered ? 'text' : 'numeric'}
      read={readTypedTime}
    />
  );
}
