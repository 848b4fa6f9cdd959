// The Dispatch screen.
import ScreenFrame from '../../../components/layout/ScreenFrame';

export default function DispatchScreen() {
  return <ScreenFrame title="Dispatch" />;
}
