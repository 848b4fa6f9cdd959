// The signature pad, drawn on a canvas by signature_pad.
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import SignaturePad from 'signature_pad';
import { base64Of, INK, inkOf, PAPER, PEN_WIDTH } from '../../common/signature';
import type { SignaturePadProps } from '../../types';

const PIXEL_RATIO = 2;
const MARGIN = 32;

/** Resizing wipes a canvas, so the strokes are drawn again, smaller if they no longer fit. */
function fitToBox(canvas: HTMLCanvasElement, pad: SignaturePad) {
  const { clientWidth: width, clientHeight: height } = canvas;
  if (width === 0 || height === 0) return;
  const strokes = pad.toData();
  const overflow = strokes
    .flatMap(stroke => stroke.points)
    .reduce((most, { x, y }) => Math.max(most, x / width, y / height), 1);

  canvas.width = width * PIXEL_RATIO;
  canvas.height = height * PIXEL_RATIO;
  canvas.getContext('2d')?.scale(PIXEL_RATIO, PIXEL_RATIO);
  pad.fromData(
    strokes.map(stroke => ({
      ...stroke,
      points: stroke.points.map(point => ({
        ...point,
        x: point.x / overflow,
        y: point.y / overflow,
      })),
    }))
  );
}

/** Without the empty part of a full-screen pad, which would shrink the signature wherever it is shown. */
function cropToInk(canvas: HTMLCanvasElement, pad: SignaturePad) {
  const points = pad.toData().flatMap(stroke => stroke.points);
  const span = (axis: 'x' | 'y') => {
    const values = points.map(point => point[axis]);
    const start = Math.min(...values) - MARGIN;
    return {
      start: Math.round(start * PIXEL_RATIO),
      size: (Math.max(...values) + MARGIN - start) * PIXEL_RATIO,
    };
  };
  const [across, down] = [span('x'), span('y')];
  const cropped = Object.assign(document.createElement('canvas'), {
    width: across.size,
    height: down.size,
  });
  const context = cropped.getContext('2d');
  if (!context) return canvas;
  context.fillStyle = PAPER;
  context.fillRect(0, 0, across.size, down.size);
  context.drawImage(canvas, -across.start, -down.start);
  return cropped;
}

export default function SignatureCanvas({
  ref,
  accessibilityLabel,
  onInkChange,
}: SignaturePadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<SignaturePad>(null);
  const handleStroke = useEffectEvent((pad: SignaturePad) =>
    onInkChange(inkOf(pad.toData()))
  );

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const pad = new SignaturePad(canvas, {
      ...PEN_WIDTH,
      penColor: INK,
      backgroundColor: PAPER,
    });
    padRef.current = pad;
    pad.addEventListener('endStroke', () => handleStroke(pad));
    const observer = new ResizeObserver(() => fitToBox(canvas, pad));
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      pad.off();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    clear() {
      padRef.current?.clear();
      onInkChange('none');
    },
    exportPng() {
      const [canvas, pad] = [canvasRef.current, padRef.current];
      return Promise.resolve(
        canvas && pad && !pad.isEmpty()
          ? base64Of(cropToInk(canvas, pad).toDataURL())
          : null
      );
    },
  }));

  return (
    <View style={styles.pad}>
      <canvas
        ref={canvasRef}
        role="img"
        aria-label={accessibilityLabel}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          cursor: 'crosshair',
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, backgroundColor: PAPER },
});
