// A file's pages or picture, or why they cannot be shown.
import { t } from '@vanward/shared';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useDevice } from '../../device/DeviceProvider';
import { EmptyState, ErrorState, LoadingState } from '../ui';
import { useDeviceFile, type ViewableFile } from './useDeviceFile';
import ZoomableImage from './ZoomableImage';

interface FileContentProps {
  file: ViewableFile;
  title: string;
}

export default function FileContent({ file, title }: FileContentProps) {
  const { PdfView } = useDevice();
  const { copy, error, retry } = useDeviceFile(file);
  const [unreadable, setUnreadable] = useState(false);
  const shown = {
    accessibilityLabel: title,
    onError: () => setUnreadable(true),
  };

  if (error)
    return (
      <ErrorState
        title={t('The file could not be downloaded')}
        error={error}
        onRetry={retry}
      />
    );
  if (!copy) return <LoadingState label={t('Opening the file')} />;
  if (unreadable) {
    return (
      <EmptyState
        icon={FileX}
        tone="trouble"
        title={t('The file could not be opened')}
        message={t(
          'If it does not open with a connection either, it is damaged or has a password. Ask for another copy.'
        )}
        action={{ label: t('Try again'), onPress: () => setUnreadable(false) }}
      />
    );
  }
  return file.mime.startsWith('image/') ? (
    <ZoomableImage uri={copy.uri} {...shown} />
  ) : (
    <PdfView name={copy.name} {...shown} />
  );
}
