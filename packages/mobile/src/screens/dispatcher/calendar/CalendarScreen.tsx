// The Calendar screen.
import ScreenFrame from '../../../components/layout/ScreenFrame';

export default function CalendarScreen() {
  return <ScreenFrame title="Calendar" />;
}
