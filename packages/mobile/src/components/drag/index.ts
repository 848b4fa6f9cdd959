// Drag and drop, by mouse and by touch.
export type { DragController } from './DragController';
export { default as Draggable } from './Draggable';
export { default as DragSurface } from './DragSurface';
export { useDrag, useDropZone } from './useDrag';
export { useScroller } from './useScroller';
