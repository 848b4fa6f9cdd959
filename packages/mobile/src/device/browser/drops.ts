// Files dragged onto the page from the desktop.
import type { PickedFile } from '../types';
import { holdPicked } from './pickedBlobs';

export function watchDrops(
  onHover: (hovering: boolean) => void,
  onDrop: (file: PickedFile) => void
) {
  const watching = new AbortController();
  function handleDrag(event: DragEvent) {
    // eslint-disable-next-line words/untranslated -- The browser's name for it.
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Otherwise the browser would leave the app to open the file.
    event.preventDefault();
    onHover(event.type === 'dragover' || !!event.relatedTarget);
    const file = event.dataTransfer.files.item(0);
    if (event.type === 'drop' && file) onDrop(holdPicked(file));
  }
  for (const type of ['dragover', 'dragleave', 'drop'] as const)
    window.addEventListener(type, handleDrag, { signal: watching.signal });
  return () => watching.abort();
}
