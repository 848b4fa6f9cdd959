// The Team screen.
import ScreenFrame from '../../../components/layout/ScreenFrame';

export default function TeamScreen() {
  return <ScreenFrame title="Team" />;
}
