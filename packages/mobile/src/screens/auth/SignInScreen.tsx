// The Sign in screen.
import ScreenFrame from '../../components/layout/ScreenFrame';

export default function SignInScreen() {
  return <ScreenFrame title="Sign in" />;
}
