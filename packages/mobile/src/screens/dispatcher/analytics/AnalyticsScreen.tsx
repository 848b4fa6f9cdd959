// The Analytics screen.
import ScreenFrame from '../../../components/layout/ScreenFrame';

export default function AnalyticsScreen() {
  return <ScreenFrame title="Analytics" />;
}
