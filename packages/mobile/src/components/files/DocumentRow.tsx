// A task's document in a list, which opens when pressed.
import { formatBytes, t, type TaskDocument } from '@vanward/shared';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { breakable } from '../../helpers/words/breakable';
import { space } from '../../theme/tokens';
import { IconTile, ListRow } from '../ui';
import FileViewer from './FileViewer';
import { useDeviceFile } from './useDeviceFile';

interface DocumentRowProps {
  document: TaskDocument;
  /** Downloads it before it is opened, and says whether it is on the device. */
  keepOffline?: boolean;
  /** A button beside the row, such as Remove. */
  action?: ReactNode;
}

export default function DocumentRow({
  document,
  keepOffline,
  action,
}: DocumentRowProps) {
  const [open, setOpen] = useState(false);
  const { copy, error, retry } = useDeviceFile(keepOffline ? document : null);
  const image = document.mime.startsWith('image/');
  const missing = error ? t('Not downloaded yet') : t('Downloading');
  const facts = [image ? t('Image') : 'PDF', formatBytes(document.sizeBytes)];
  if (keepOffline) facts.push(copy ? t('Available offline') : missing);

  const handleClose = () => {
    setOpen(false);
    if (error) retry();
  };

  return (
    <View style={styles.row}>
      <ListRow
        title={breakable(document.fileName)}
        titleLines={2}
        detail={facts.join(' · ')}
        leading={<IconTile icon={image ? FileImage : FileText} />}
        trailing={action ? null : undefined}
        onPress={() => setOpen(true)}
        style={styles.document}
      />
      {action && <View style={styles.action}>{action}</View>}
      {open && (
        <FileViewer
          file={document}
          title={document.fileName}
          onClose={handleClose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  document: { flex: 1 },
  action: { paddingHorizontal: space.xs },
});
