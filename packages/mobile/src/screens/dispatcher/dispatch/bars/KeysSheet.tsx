// The board's keyboard shortcuts.
import { Card, FormSheet, ListRow } from '../../../../components/ui';

interface KeysSheetProps {
  onClose: () => void;
}

const SHORTCUTS = {
  N: 'New task',
  '/': 'Search',
  '↑ ↓': 'Select the task above or below',
  'Shift + ↑ ↓': 'Select several',
  Enter: 'Open the selected task',
  A: 'Choose a driver',
  'Alt + ↑ ↓': 'Move one stop up or down',
  'Ctrl + Z or ⌘ Z': 'Undo',
  Escape: 'Cancel a drag, or clear the selection',
};

export default function KeysSheet({ onClose }: KeysSheetProps) {
  return (
    <FormSheet title="Keyboard shortcuts" onClose={onClose}>
      <Card rows>
        {Object.entries(SHORTCUTS).map(([keys, effect]) => (
          <ListRow key={keys} title={effect} value={keys} />
        ))}
      </Card>
    </FormSheet>
  );
}
