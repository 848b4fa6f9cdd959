// The Plan day screen.
import ScreenFrame from '../../../components/layout/ScreenFrame';

export default function PlanDayScreen() {
  return <ScreenFrame title="Plan day" />;
}
