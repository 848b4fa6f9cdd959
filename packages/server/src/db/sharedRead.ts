// One read for all who ask in the same turn of the event loop.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { memoize } from '../memoize';
import type { Queryable } from './database';

type Asks<Ask> = [Ask, ...Ask[]];

/**
 * Gives everyone in a group the same result. It is no cache: the read begins
 * after the last of them asked, so it sees whatever was committed by then.
 */
export function sharedRead<Ask, Result, Source extends object = Queryable>(
  read: (source: Source, asks: Asks<Ask>) => Promise<Result>,
  groupOf: (ask: Ask) => string = () => ''
) {
  const gathering = memoize(
    () => new Map<string, { asks: Asks<Ask>; result: Promise<Result> }>()
  );
  return (source: Source, ask: Ask) => {
    const groups = gathering(source);
    const key = groupOf(ask);
    const group = groups.get(key);
    if (group) {
      group.asks.push(ask);
      return group.result;
    }
    const asks: Asks<Ask> = [ask];
    const result = nextTurn().then(() => {
      groups.delete(key);
      return read(source, asks);
    });
    groups.set(key, { asks, result });
    return result;
  };
}
