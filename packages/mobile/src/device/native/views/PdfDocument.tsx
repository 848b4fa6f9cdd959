// A stored PDF in the system's own renderer.
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { useTheme } from '../../../theme/useTheme';
import type { PdfViewProps } from '../../types';
import { pathOf, toUri } from '../files/disk';

export default function PdfDocument({
  name,
  accessibilityLabel,
  onError,
}: PdfViewProps) {
  const { colours } = useTheme();
  return (
    <View aria-label={accessibilityLabel} style={styles.fill}>
      <Pdf
        source={{ uri: toUri(pathOf(name)) }}
        trustAllCerts={false}
        onError={() => onError()}
        style={[styles.fill, { backgroundColor: colours.inset }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
