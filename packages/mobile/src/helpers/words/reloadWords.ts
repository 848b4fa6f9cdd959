// How a reload or the break is put in a route's list.
import {
  clockTimeIn,
  formatDuration,
  formatLoad,
  plural,
  totalLoad,
  type ListedReload,
  type LoadUnits,
  type Member,
  type Organisation,
  type ReloadOrBreak,
} from '@vanward/shared';
import Coffee from 'lucide-react-native/icons/coffee';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { placeName } from '../depots';

function describeGoods({ toLoad }: ListedReload, units: LoadUnits) {
  if (toLoad.length === 0) return 'Nothing to load';
  const goods = formatLoad(totalLoad(toLoad), units);
  return plural(
    toLoad.length,
    goods
      ? {
          one: `Load ${goods} for 1 stop`,
          other: count => `Load ${goods} for ${count} stops`,
        }
      : { one: 'Load for 1 stop', other: count => `Load for ${count} stops` }
  );
}

function reloadTitle(
  { doneAt }: ListedReload,
  { startPlace }: Member,
  { depots }: Organisation
) {
  if (!startPlace) return doneAt ? 'Reloaded' : 'Reload';
  const place = placeName(depots, startPlace);
  return doneAt ? `Reloaded at ${place}` : `Reload at ${place}`;
}

export function reloadOrBreakWords(
  step: ReloadOrBreak,
  driver: Member,
  organisation: Organisation
) {
  const { startMs = 0, endMs = 0 } = step.expected ?? {};
  const at = (step.kind === 'reload' && step.doneAt) || startMs;
  const time = at ? clockTimeIn(at, organisation.timezone) : undefined;
  if (step.kind === 'break') {
    const detail = formatDuration((endMs - startMs) / 1000);
    return { icon: Coffee, title: 'Break', detail, time };
  }
  return {
    icon: Warehouse,
    title: reloadTitle(step, driver, organisation),
    detail: describeGoods(step, organisation),
    time,
  };
}
