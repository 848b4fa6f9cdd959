// A PDF or image over the whole screen. It is open while it is mounted.
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import { fileApi, t } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { breakable } from '../../helpers/words/breakable';
import { useDownload } from '../../hooks/server/useDownload';
import { selectOffline } from '../../store/connectionSlice';
import { extensionOf, type ServerFile } from '../../store/fileCache';
import { useAppSelector } from '../../store/hooks';
import { useTheme } from '../../theme/useTheme';
import ScreenHeader from '../layout/ScreenHeader';
import { IconButton } from '../ui';
import ModalLayer from '../ui/overlays/ModalLayer';
import OverlayOutlet from '../ui/overlays/OverlayOutlet';
import FileContent from './FileContent';
import type { ViewableFile } from './useDeviceFile';

interface FileViewerProps {
  file: ViewableFile & { fileName?: string };
  title: string;
  onClose: () => void;
}

export default function FileViewer({ file, title, onClose }: FileViewerProps) {
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const download = useDownload();
  const offline = useAppSelector(selectOffline);

  const handleSave = ({ storageKey, mime }: ServerFile) =>
    download(
      fileApi.download,
      { params: { storageKey } },
      file.fileName ?? `${title}.${extensionOf(mime)}`,
      mime
    );

  return (
    <ModalLayer label={title} onClose={onClose}>
      <View
        style={[
          styles.fill,
          { backgroundColor: colours.page, paddingBottom: bottom },
        ]}
      >
        <ScreenHeader
          oneRow
          title={breakable(title)}
          actions={
            <>
              {'storageKey' in file && !offline && (
                <IconButton
                  icon={Download}
                  label={t('Save a copy')}
                  onPress={() => handleSave(file)}
                />
              )}
              <IconButton
                icon={X}
                label={t('Close', { context: 'verb' })}
                onPress={onClose}
              />
            </>
          }
        />
        <View style={[styles.fill, { backgroundColor: colours.inset }]}>
          <FileContent file={file} title={title} />
        </View>
      </View>
      <OverlayOutlet />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
