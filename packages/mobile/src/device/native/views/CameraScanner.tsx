// The phone's camera as a barcode scanner.
import { Suspense, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';
import type { CameraState, ScannerProps } from '../../types';
import { askForCamera } from '../cameraPermission';

/** The library's own pause of two seconds would make loading a van slow. */
const PAUSE_MS = 150;

// The library writes these defaults into its props, which a debug build has frozen. An empty list allows every type.
const UNSET = { zoom: -1, maxZoom: -1, allowedBarcodeTypes: [] };

export default function CameraScanner({
  onScan,
  onStateChange,
  torch,
  accessibilityLabel,
}: ScannerProps) {
  const [allowed, setAllowed] = useState(false);
  const handleAnswer = useEffectEvent((state: CameraState) => {
    setAllowed(state.status === 'ready');
    onStateChange(state);
  });
  // The library would ask too, but never says that it was refused.
  useEffect(() => {
    askForCamera().then(
      status =>
        handleAnswer(
          status === 'granted'
            ? { status: 'ready', hasTorch: true }
            : { status }
        ),
      () => handleAnswer({ status: 'unavailable' })
    );
  }, []);
  if (!allowed) return null;

  return (
    <Suspense>
      <Camera
        {...UNSET}
        scanBarcode
        accessible
        aria-label={accessibilityLabel}
        cameraType={CameraType.Back}
        resizeMode="cover"
        scanThrottleDelay={PAUSE_MS}
        torchMode={torch ? 'on' : 'off'}
        // Android gives null for a barcode that holds no text.
        onReadCode={({ nativeEvent }) =>
          nativeEvent.codeStringValue && onScan(nativeEvent.codeStringValue)
        }
        onError={() => onStateChange({ status: 'unavailable' })}
        style={styles.camera}
      />
    </Suspense>
  );
}

const styles = StyleSheet.create({ camera: { flex: 1 } });
