// The signature pad, drawn by react-native-signature-canvas in a web view.
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureView, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import {
  base64Of,
  INK,
  inkOf,
  PAPER,
  PEN_WIDTH,
  type Stroke,
} from '../../common/signature';
import type { SignaturePadProps } from '../../types';

// eslint-disable-next-line words/untranslated -- a style sheet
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
  onInkChange,
}: SignaturePadProps) {
  const padRef = useRef<SignatureViewRef>(null);
  // The pad answers through its callbacks, not to the caller.
  const readers = useRef<Reader[]>([]);
  const strokes = useRef<Stroke[]>([]);

  function keepStrokes(drawn: Stroke[]) {
    strokes.current = drawn;
    onInkChange(inkOf(drawn));
  }

  /** iOS may end a web view's process at any time, and the library then loads an empty pad. */
  function handleLoad() {
    if (strokes.current.length > 0) padRef.current?.fromData(strokes.current);
    if (readers.current.length > 0) padRef.current?.readSignature();
  }

  function answer(png: string | null) {
    readers.current.splice(0).forEach(reader => reader.resolve(png));
  }

  function handleError(error: Error) {
    readers.current.splice(0).forEach(reader => reader.reject(error));
  }

  useImperativeHandle(ref, () => ({
    clear() {
      padRef.current?.clearSignature();
      keepStrokes([]);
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
        onEnd={() => padRef.current?.getData()}
        onGetData={json => keepStrokes(JSON.parse(json))}
        onLoadEnd={handleLoad}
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
