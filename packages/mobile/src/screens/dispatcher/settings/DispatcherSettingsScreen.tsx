// The Settings screen.
import ScreenFrame from '../../../components/layout/ScreenFrame';

export default function DispatcherSettingsScreen() {
  return <ScreenFrame title="Settings" />;
}
