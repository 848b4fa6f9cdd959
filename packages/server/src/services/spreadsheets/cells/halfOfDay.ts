// Decides whether times typed without am or pm, such as 9-5, mean the morning or the afternoon.
import { t } from '@vanward/shared';
import { NOON, type Clock } from './moments';
import { CellProblem, quote } from './text';

const HOUR = 60;
/** Nobody books a stop for "2" in the night, while "4" and "5" may be a baker's or an office's. */
const SURELY_AFTERNOON = 4 * HOUR;
const SURELY_MORNING = 6 * HOUR;

function settleFirst(
  text: string,
  first: Clock,
  next: Clock | undefined,
  sheetUses24Hours: boolean
) {
  const { minutes, style } = first;
  if (style === 'exact') return minutes;
  if (next?.half)
    return minutes + NOON <= next.minutes ? minutes + NOON : minutes;
  const asTyped =
    next?.style === 'exact' || (style === 'loose' && sheetUses24Hours);
  if (asTyped || minutes >= SURELY_MORNING) return minutes;
  if (minutes < SURELY_AFTERNOON) return minutes + NOON;
  throw new CellProblem(
    t('{cell} could be morning or afternoon. Add am or pm.', {
      cell: quote(text),
    })
  );
}

/** Both ends in minutes since midnight. */
export function settleClocks(
  text: string,
  start: Clock | undefined,
  end: Clock | undefined,
  sheetUses24Hours: boolean
) {
  if (!start) {
    // "By 5" is the end of a working day.
    const closing = end?.style === 'hour' && end.minutes <= SURELY_MORNING;
    return {
      to: closing
        ? end.minutes + NOON
        : end && settleFirst(text, end, undefined, sheetUses24Hours),
    };
  }
  const from = settleFirst(text, start, end, sheetUses24Hours);
  if (!end) return { from };
  const afternoon =
    end.style !== 'exact' && end.minutes < from && end.minutes + NOON >= from;
  return { from, to: afternoon ? end.minutes + NOON : end.minutes };
}
