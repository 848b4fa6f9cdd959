// Whatever other software wants to keep on a task.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { isStorable } from '../fields';

const MAX_LENGTH = 4000;
const MAX_DEPTH = 5;

const isNested = (value: unknown): value is object =>
  typeof value === 'object' && value !== null;

const fitsDepth = (value: unknown, levels: number): boolean =>
  !isNested(value) ||
  (levels > 0 &&
    Object.values(value).every(part => fitsDepth(part, levels - 1)));

const isReadable = (value: unknown): boolean =>
  isNested(value)
    ? Object.entries(value).every(
        ([name, part]) => isStorable(name) && isReadable(part)
      )
    : isStorable(String(value));

export const metadataSchema = z
  .record(z.string(), z.unknown(), withError('Give a JSON object'))
  .refine(value => fitsDepth(value, MAX_DEPTH), {
    ...withError('Nest at most {max} levels', { max: MAX_DEPTH }),
    abort: true,
  })
  .refine(value => JSON.stringify(value).length <= MAX_LENGTH, {
    ...withError('Use at most {max} characters of JSON', { max: MAX_LENGTH }),
    abort: true,
  })
  .refine(isReadable, withError('Remove the unreadable characters'));
