// What copying a route will do, in sentences.
import { plural, type RouteCopy } from '@vanward/shared';

const COUNTS = {
  copied: {
    one: '1 task is copied.',
    other: (count: string) => `${count} tasks are copied.`,
  },
  placed: {
    one: '1 task is there already, and takes its place in the route.',
    other: (count: string) =>
      `${count} tasks are there already, and take their places in the route.`,
  },
  kept: {
    one: '1 task is there already, and stays as it is.',
    other: (count: string) =>
      `${count} tasks are there already, and stay as they are.`,
  },
  skipped: {
    one: '1 task is left to its standing order.',
    other: (count: string) =>
      `${count} tasks are left to their standing orders.`,
  },
  atOtherAddress: {
    one: 'Check 1 copy, whose client has another address in your list.',
    other: (count: string) =>
      `Check ${count} copies, whose clients have other addresses in your list.`,
  },
};

export const ABSENCES = {
  working: null,
  off: 'Day off',
  gone: 'No longer drives',
};

export function describeCopy(route: RouteCopy) {
  const sentences = (Object.keys(COUNTS) as (keyof typeof COUNTS)[])
    .filter(name => route[name] > 0)
    .map(name => plural(route[name], COUNTS[name]));
  if (route.copied > 0 && route.driver !== 'working')
    sentences[0] = plural(route.copied, {
      one: '1 task is copied to Unassigned.',
      other: count => `${count} tasks are copied to Unassigned.`,
    });
  return sentences.join(' ');
}
