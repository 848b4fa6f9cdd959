// The Welcome screen.
import ScreenFrame from '../../components/layout/ScreenFrame';

export default function WelcomeScreen() {
  return <ScreenFrame title="Welcome" />;
}
