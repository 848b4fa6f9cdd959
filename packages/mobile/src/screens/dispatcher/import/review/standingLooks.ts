// The word, the colour and the pin for where a row stands.
import type { MapPin } from '../../../../device/types';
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

export const STANDING_PINS: Record<Standing, MapPin['look']> = {
  ready: 'open',
  held: 'doubtful',
  done: 'done',
};
