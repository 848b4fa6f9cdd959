// The word, the colour and the pin for where a row stands.
import { t } from '@vanward/shared';
import type { MapPin } from '../../../../device/types';
import type { Tone } from '../../../../theme/themes';
import type { Standing } from '../session/rowStanding';

export const standingLabels = (): Record<Standing, string> => ({
  ready: t('Ready', { context: 'rows to import' }),
  held: t('To check'),
  imported: t('Imported'),
  untouched: t('No change'),
});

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
