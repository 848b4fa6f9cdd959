// A picture that fits its parent, and that one thumb can enlarge and move about.
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { IconButton } from '../ui';

interface ZoomableImageProps {
  uri: string;
  accessibilityLabel: string;
  onError: () => void;
}

const ZOOM = 2.5;

export default function ZoomableImage({
  uri,
  accessibilityLabel,
  onError,
}: ZoomableImageProps) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [zoomed, setZoomed] = useState(false);
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  const scale = zoomed ? ZOOM : 1;
  const size = { width: frame.width * scale, height: frame.height * scale };

  const handleResize = () => {
    down.current?.scrollTo({
      y: (size.height - frame.height) / 2,
      animated: false,
    });
    across.current?.scrollTo({
      x: (size.width - frame.width) / 2,
      animated: false,
    });
  };

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <ScrollView
        ref={down}
        style={StyleSheet.absoluteFill}
        onContentSizeChange={handleResize}
      >
        <ScrollView ref={across} horizontal tabIndex={zoomed ? 0 : -1}>
          <Image
            source={{ uri }}
            aria-label={accessibilityLabel}
            resizeMode="contain"
            onError={onError}
            style={size}
          />
        </ScrollView>
      </ScrollView>
      <IconButton
        variant="floating"
        icon={zoomed ? ZoomOut : ZoomIn}
        label={zoomed ? 'Zoom out' : 'Zoom in'}
        onPress={() => setZoomed(!zoomed)}
        style={styles.zoom}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  zoom: { position: 'absolute', right: space.l, bottom: space.l },
});
