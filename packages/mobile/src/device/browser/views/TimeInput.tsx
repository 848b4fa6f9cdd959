// A typed time of day. The browser's own input would show AM and PM in some languages, and the app never does.
import Clock from 'lucide-react-native/icons/clock';
import { readTypedTime } from '../../../helpers/typedTime';
import type { TimePickerProps } from '../../types';
import TypedInput from './TypedInput';

export default function TimeInput(props: TimePickerProps) {
  return (
    <TypedInput
      {...props}
      icon={Clock}
      placeholder={props.clearable ? 'Any time' : 'Time'}
      inputMode="numeric"
      read={readTypedTime}
    />
  );
}
