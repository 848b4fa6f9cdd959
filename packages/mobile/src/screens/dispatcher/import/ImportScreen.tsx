// The Import screen.
import ScreenFrame from '../../../components/layout/ScreenFrame';

export default function ImportScreen() {
  return <ScreenFrame title="Import" />;
}
