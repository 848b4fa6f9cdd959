// A signature is a document: dark ink on white paper, whatever the theme.
import type { Ink } from '../types';

export const INK = 'black';
export const PAPER = 'white';
export const PEN_WIDTH = { minWidth: 1.2, maxWidth: 3.2 };

export const base64Of = (dataUrl: string) =>
  dataUrl.slice(dataUrl.indexOf(',') + 1);

export interface Stroke {
  points: { x: number; y: number }[];
}

/** In points. A finger that only rests on the pad wanders less than this. */
const LEAST_STROKE_SPAN = 16;

function spanOf({ points }: Stroke) {
  const extent = (values: number[]) =>
    Math.max(...values) - Math.min(...values);
  return Math.hypot(
    extent(points.map(({ x }) => x)),
    extent(points.map(({ y }) => y))
  );
}

/** Dots alone, however many, are no signature. */
export function inkOf(strokes: Stroke[]): Ink {
  const drawn = strokes.filter(({ points }) => points.length > 0);
  if (drawn.length === 0) return 'none';
  return drawn.some(stroke => spanOf(stroke) >= LEAST_STROKE_SPAN)
    ? 'signature'
    : 'dots';
}
