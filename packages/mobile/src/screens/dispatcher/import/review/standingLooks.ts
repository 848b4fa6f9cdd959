// The word, the colour and the pin for where a row stands.
import type { MapPin } from '../../../../device/types';
import type { Tone } from '../../../../theme/themes';
import type { Standing } from '../session/rowStanding';

export const STANDING_LABELS: Record<Standing, string> = {
  ready: 'Ready',
  held: 'To check',
  imported: 'Imported',
  untouched: 'No change',
};

export const STANDING_TONES: Record<Standing, Tone> = {
  ready: 'info',
  held: 'progress',
  imported: 'success',
  untouched: 'neutral',
};

export const STANDING_PINS: Record<Standing, MapPin['look']> = {
  ready: 'open',
  held: 'doubtful',
  imported: 'done',
  untouched: 'open',
};
