// The Tracking screen.
import ScreenFrame from '../../components/layout/ScreenFrame';

export default function TrackingScreen() {
  return <ScreenFrame title="Tracking" />;
}
