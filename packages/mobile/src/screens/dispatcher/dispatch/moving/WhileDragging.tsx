// Shows one thing during a drag and another at rest, without redrawing the board around them.
import type { ReactNode } from 'react';
import { useWatched } from '../../../../helpers/watched';
import { useBoardHandlers } from '../boardContext';

interface WhileDraggingProps {
  children?: ReactNode;
  otherwise?: ReactNode;
}

export default function WhileDragging({
  children,
  otherwise,
}: WhileDraggingProps) {
  const dragging = useWatched(
    useBoardHandlers().drag.state,
    ({ item }) => !!item
  );
  return dragging ? children : otherwise;
}
