// The style that lights a driver up while a drop would go to them as a whole.
import { useWatched } from '../../../helpers/watched';
import { useTheme } from '../../../theme/useTheme';
import type { TaskDrag } from './taskDrag';

export function useDropHighlight(drag: TaskDrag, driverId: string | null) {
  const { colours } = useTheme();
  const isTarget = useWatched(
    drag.state,
    ({ target }) => target?.driverId === driverId && target.gap === null
  );
  return (
    isTarget && {
      backgroundColor: colours.selected,
      boxShadow: `inset 0 0 0 2px ${colours.link}`,
    }
  );
}
