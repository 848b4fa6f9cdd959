// How a reload or the break is put in a route's list.
import {
  formatDuration,
  formatLoad,
  formatTime,
  t,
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
  if (toLoad.length === 0) return t('Nothing to load');
  const goods = formatLoad(totalLoad(toLoad), units);
  const count = toLoad.length;
  return goods
    ? t(
        '{count, plural, one {Load {goods} for # stop} other {Load {goods} for # stops}}',
        { count, goods }
      )
    : t('{count, plural, one {Load for # stop} other {Load for # stops}}', {
        count,
      });
}

function reloadTitle(
  { doneAt }: ListedReload,
  { startPlace }: Member,
  { depots }: Organisation
) {
  if (!startPlace) return doneAt ? t('Reloaded') : t('Reload');
  const place = placeName(depots, startPlace);
  return doneAt
    ? t('Reloaded at {place}', { place })
    : t('Reload at {place}', { place });
}

export function reloadOrBreakWords(
  step: ReloadOrBreak,
  driver: Member,
  organisation: Organisation
) {
  const { startMs = 0, endMs = 0 } = step.expected ?? {};
  const at = (step.kind === 'reload' && step.doneAt) || startMs;
  const time = at ? formatTime(at, organisation.timezone) : undefined;
  if (step.kind === 'break') {
    const detail = formatDuration((endMs - startMs) / 1000);
    return { icon: Coffee, title: t('Break'), detail, time };
  }
  return {
    icon: Warehouse,
    title: reloadTitle(step, driver, organisation),
    detail: describeGoods(step, organisation),
    time,
  };
}
