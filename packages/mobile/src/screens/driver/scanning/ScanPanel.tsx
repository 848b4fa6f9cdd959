// Takes barcodes from the camera, a keyboard scanner or typing, and says what each one was.
import { t } from '@vanward/shared';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useRef, useState } from 'react';
import { StyleSheet, Vibration, View } from 'react-native';
import { Banner, IconButton, TextBox } from '../../../components/ui';
import { scannerChosen, selectScanWith } from '../../../store/door/doorSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { Tone } from '../../../theme/themes';
import { space } from '../../../theme/tokens';
import CameraView from './CameraView';
import type { ScanResult } from './scanWords';
import { useKeyboardScanner } from './useKeyboardScanner';

interface ScanPanelProps {
  onScan: (code: string) => ScanResult;
}

const TONES: Record<ScanResult['kind'], Tone> = {
  ticked: 'success',
  repeated: 'neutral',
  elsewhere: 'trouble',
  unknown: 'trouble',
};

/** A label often bears other barcodes, which must not hide the one that counted. */
const SAME_LABEL_MS = 1500;
const SHORT_BUZZ_MS = 40;
const DOUBLE_BUZZ = [0, 150, 100, 150];

export default function ScanPanel({ onScan }: ScanPanelProps) {
  const dispatch = useAppDispatch();
  const byCamera = useAppSelector(selectScanWith) === 'camera';
  const [typed, setTyped] = useState('');
  const [result, setResult] = useState<ScanResult | null>(null);
  const knownAtMs = useRef(-Infinity);

  function take(code: string, seen = false) {
    if (code.trim() === '') return;
    const next = onScan(code.trim());
    if (next.kind !== 'unknown') knownAtMs.current = performance.now();
    else if (seen && performance.now() - knownAtMs.current < SAME_LABEL_MS)
      return;
    setResult(next);
    Vibration.vibrate(
      TONES[next.kind] === 'trouble' ? DOUBLE_BUZZ : SHORT_BUZZ_MS
    );
  }
  function handleTyped(code: string) {
    setTyped('');
    take(code);
  }
  useKeyboardScanner(take);

  const switchButton = byCamera
    ? {
        icon: CameraOff,
        label: t('Turn the camera off'),
        onPress: () => dispatch(scannerChosen('keyboard')),
      }
    : {
        icon: Camera,
        label: t('Scan with the camera'),
        onPress: () => dispatch(scannerChosen('camera')),
      };
  const enterButton = {
    icon: CornerDownLeft,
    label: t('Enter this barcode'),
    onPress: () => handleTyped(typed),
  };

  return (
    <View style={styles.panel}>
      {byCamera && <CameraView onScan={code => take(code, true)} />}
      <TextBox
        // Without the camera it takes the focus, which a keyboard scanner needs on a phone.
        key={String(byCamera)}
        label={t('Barcode')}
        placeholder={
          byCamera ? t('Or type the barcode') : t('Scan or type a barcode')
        }
        icon={ScanBarcode}
        autoFocus={!byCamera}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        blurOnSubmit={false}
        enterKeyHint="done"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={({ nativeEvent }) => handleTyped(nativeEvent.text)}
        trailing={
          <IconButton
            variant="plain"
            {...(typed ? enterButton : switchButton)}
          />
        }
      />
      {result && (
        <Banner
          pinned
          tone={TONES[result.kind]}
          message={result.message}
          detail={result.detail}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.s } });
