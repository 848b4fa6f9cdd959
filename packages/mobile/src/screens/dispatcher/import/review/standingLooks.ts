// The word and the colour for where a row stands.
import type { Tone } from '../../../../theme/themes';
import type { Standing } from '../session/rowStanding';

export const STANDING_LABELS: Record<Standing, string> = {
  ready: 'Ready',
  held: 'To check',
  done: 'Imported',
};

export const STANDING_TONES: Record<Standing, Tone> = {
  ready: 'info',
  held: 'progress',
  done: 'success',
};
