// A small view of a signature or photo, which opens in full when pressed.
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  type ImageResizeMode,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { t } from '@vanward/shared';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppIcon, PressArea } from '../ui';
import FileViewer from './FileViewer';
import { useDeviceFile, type ViewableFile } from './useDeviceFile';

interface StoredImageProps {
  file: ViewableFile;
  /** Such as "Signature of Ada Park". */
  label: string;
  resizeMode?: ImageResizeMode;
  /** A small square unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
}

export default function StoredImage({
  file,
  label,
  resizeMode = 'cover',
  style,
}: StoredImageProps) {
  const { colours } = useTheme();
  const [open, setOpen] = useState(false);
  const { copy, error } = useDeviceFile(file);
  const placeholder = error ? (
    <AppIcon icon={ImageOff} />
  ) : (
    <ActivityIndicator aria-hidden color={colours.icon} />
  );
  return (
    <>
      <PressArea
        aria-label={t('Open: {picture}', { picture: label })}
        fill={colours.inset}
        onPress={() => setOpen(true)}
        style={[styles.frame, { borderColor: colours.divider }, style]}
      >
        {copy ? (
          <Image
            source={{ uri: copy.uri }}
            aria-label={label}
            resizeMode={resizeMode}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          placeholder
        )}
      </PressArea>
      {open && (
        <FileViewer file={file} title={label} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
