// The Settings screen.
import ScreenFrame from '../../components/layout/ScreenFrame';

export default function SettingsScreen() {
  return <ScreenFrame title="Settings" />;
}
