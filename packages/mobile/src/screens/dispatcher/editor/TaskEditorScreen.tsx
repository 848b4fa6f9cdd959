// The Task editor screen.
import ScreenFrame from '../../../components/layout/ScreenFrame';

export default function TaskEditorScreen() {
  return <ScreenFrame title="Task editor" />;
}
