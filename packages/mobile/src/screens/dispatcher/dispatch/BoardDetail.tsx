// Task detail beside the board, which stays in use. While it is open, it follows the selection.
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTaskActions } from '../../../components/tasks/taskActions';
import { OverlayStateContext } from '../../../context/overlayContext';
import { useBrowserBack } from '../../../components/ui/overlays/useBrowserBack';
import { ARROW_STEPS } from '../../../helpers/keys/arrowSteps';
import { findOpeners, returnFocus } from '../../../helpers/keys/returnFocus';
import { useWide } from '../../../hooks/useWide';
import { usePanelWidth, useRoomFor } from '../../../theme/textScale';
import TaskPanel from '../detail/TaskPanel';
import { useTaskDetail } from '../detail/useTaskDetail';
import { useBoardHandlers } from './boardContext';
import type { Cursor } from './view/useSelection';

interface BoardDetailProps {
  taskId: string;
  cursor: Cursor | null;
  onClose: () => void;
}

const WIDTH = 440;
/** In a narrower window it would leave too little map, and lies over it instead. */
const BESIDE_MAP_FROM = 1340;

function CloseOnBack({ onClose }: Pick<BoardDetailProps, 'onClose'>) {
  const { outlets, question } = useContext(OverlayStateContext);
  useBrowserBack(outlets.length === 1 && !question, onClose);
  return null;
}

export default function BoardDetail({
  taskId,
  cursor,
  onClose,
}: BoardDetailProps) {
  const { open } = useTaskActions();
  const { drag } = useBoardHandlers();
  const wide = useWide();
  const focused = useIsFocused();
  const width = usePanelWidth(WIDTH);
  const besideMap = useRoomFor(BESIDE_MAP_FROM);
  const detail = useTaskDetail(taskId);

  const [atOpening] = useState(() => ({ cursor, openers: findOpeners() }));
  useEffect(() => () => returnFocus(...atOpening.openers), [atOpening]);
  const followed =
    cursor !== atOpening.cursor && cursor?.by !== 'tick' ? cursor : null;
  useEffect(() => {
    if (followed) open(followed.task.id);
  }, [followed, open]);

  return (
    <View
      // Here the arrows scroll the panel, and leave the list alone.
      onKeyDown={event => ARROW_STEPS[event.key] && event.stopPropagation()}
      style={[{ width: wide ? width : '100%' }, !besideMap && styles.over]}
    >
      <TaskPanel
        key={taskId}
        {...detail}
        docked
        keepsFocusAway={followed?.task.id === taskId}
        // During a drag, Escape ends only the drag.
        onClose={() => drag.swallowsPress || onClose()}
      />
      {focused && <CloseOnBack onClose={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', top: 0, right: 0, bottom: 0 },
});
