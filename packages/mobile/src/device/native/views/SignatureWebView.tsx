// The signature pad, drawn by react-native-signature-canvas in a web view.
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureView, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import { base64Of, INK, PAPER, PEN_WIDTH } from '../../common/signature';
import type { SignaturePadProps } from '../../types';

const BARE_PAD = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

interface Reader {
  resolve(png: string | null): void;
  reject(error: Error): void;
}

export default function SignatureWebView({
  ref,
  accessibilityLabel,
  onStrokesChange,
}: SignaturePadProps) {
  const padRef = useRef<SignatureViewRef>(null);
  // The pad answers through its callbacks, not to the caller.
  const readers = useRef<Reader[]>([]);

  function answer(png: string | null) {
    readers.current.splice(0).forEach(reader => reader.resolve(png));
  }

  function handleError(error: Error) {
    readers.current.splice(0).forEach(reader => reader.reject(error));
  }

  useImperativeHandle(ref, () => ({
    clear() {
      padRef.current?.clearSignature();
      onStrokesChange(false);
    },
    exportPng: () =>
      new Promise((resolve, reject) => {
        readers.current.push({ resolve, reject });
        padRef.current?.readSignature();
      }),
  }));

  return (
    <View aria-label={accessibilityLabel} style={styles.pad}>
      <SignatureView
        ref={padRef}
        {...PEN_WIDTH}
        penColor={INK}
        backgroundColor={PAPER}
        imageType="image/png"
        trimWhitespace
        webStyle={BARE_PAD}
        onEnd={() => onStrokesChange(true)}
        onOK={dataUrl => answer(base64Of(dataUrl))}
        onEmpty={() => answer(null)}
        onError={handleError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, backgroundColor: PAPER },
});
