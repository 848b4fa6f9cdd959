// A picture that fits its parent, and that one thumb can enlarge and move about.
import { useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import ZoomButton from './ZoomButton';

interface ZoomableImageProps {
  uri: string;
  accessibilityLabel: string;
  onError: () => void;
}

export default function ZoomableImage({
  uri,
  accessibilityLabel,
  onError,
}: ZoomableImageProps) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [scale, setScale] = useState(1);
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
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
        <ScrollView ref={across} horizontal tabIndex={scale > 1 ? 0 : -1}>
          <Image
            source={{ uri }}
            aria-label={accessibilityLabel}
            resizeMode="contain"
            onError={onError}
            style={size}
          />
        </ScrollView>
      </ScrollView>
      <ZoomButton scale={scale} onChange={setScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
