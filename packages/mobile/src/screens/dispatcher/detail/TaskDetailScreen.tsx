// The Task screen.
import ScreenFrame from '../../../components/layout/ScreenFrame';

export default function TaskDetailScreen() {
  return <ScreenFrame title="Task" />;
}
