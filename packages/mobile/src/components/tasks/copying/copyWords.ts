// What copying a route will do, in sentences.
import { t, type RouteCopy } from '@vanward/shared';

const COUNTS = {
  copied: (count: number) =>
    t('{count, plural, one {# task is copied.} other {# tasks are copied.}}', {
      count,
    }),
  placed: (count: number) =>
    t(
      '{count, plural, one {# task is there already, and takes its place in the route.} other {# tasks are there already, and take their places in the route.}}',
      { count }
    ),
  kept: (count: number) =>
    t(
      '{count, plural, one {# task is there already, and stays as it is.} other {# tasks are there already, and stay as they are.}}',
      { count }
    ),
  skipped: (count: number) =>
    t(
      '{count, plural, one {# task is left out: its standing order has made none for that day.} other {# tasks are left out: their standing orders have made none for that day.}}',
      { count }
    ),
  atOtherAddress: (count: number) =>
    t(
      '{count, plural, one {Check # copy, whose client has another address in your list.} other {Check # copies, whose clients have other addresses in your list.}}',
      { count }
    ),
};

export const absenceLabels = () => ({
  working: null,
  off: t('Day off'),
  gone: t('No longer drives'),
});

export function describeCopy(route: RouteCopy) {
  const sentences = (Object.keys(COUNTS) as (keyof typeof COUNTS)[])
    .filter(name => route[name] > 0)
    .map(name => COUNTS[name](route[name]));
  if (route.copied > 0 && route.driver !== 'working')
    sentences[0] = t(
      '{count, plural, one {# task is copied to Unassigned.} other {# tasks are copied to Unassigned.}}',
      { count: route.copied }
    );
  return sentences.join(' ');
}
