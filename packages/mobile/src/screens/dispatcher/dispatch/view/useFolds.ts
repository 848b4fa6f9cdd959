// Which groups are collapsed, and which show their earlier stops.
import { useNavigation } from '@react-navigation/native';
import type { Task } from '@vanward/shared';
import { useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import type { Day } from '../day/buildDay';
import type { Filters } from '../day/filters';
import {
  earlierStopIds,
  isCrowded,
  type Folds,
  type GroupId,
} from '../day/folding';

const NONE: ReadonlySet<never> = new Set();

function toggled(ids: ReadonlySet<GroupId>, id: GroupId) {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

const routeIds = (day: Day) =>
  new Set(day.groups.flatMap(group => group.driverId ?? []));

/** A crowded day opens as a list of its drivers. */
const collapsedAtOpening = (day: Day): ReadonlySet<GroupId> =>
  isCrowded(day) ? routeIds(day) : NONE;

/** A filtered list begins with every match showing, and leaves the whole day's folds as they were. */
export function useFolds(day: Day, filters: Filters) {
  const navigation = useNavigation();
  const narrowed = !!filters.state || filters.query.trim() !== '';
  const filtered = narrowed || !!filters.driverId;
  const [wholeIds, setWholeIds] = useState(() => collapsedAtOpening(day));
  const [underFilters, setUnderFilters] = useState<{
    filters: Filters;
    ids: ReadonlySet<GroupId>;
  }>({ filters, ids: NONE });
  const [unfoldedIds, setUnfoldedIds] = useState<ReadonlySet<GroupId>>(NONE);
  const [heldIds, setHeldIds] = useState<ReadonlySet<string> | null>(null);

  const filteredIds =
    underFilters.filters === filters ? underFilters.ids : NONE;
  const collapsedIds = filtered ? filteredIds : wholeIds;
  const setCollapsedIds = (ids: ReadonlySet<GroupId>) =>
    filtered ? setUnderFilters({ filters, ids }) : setWholeIds(ids);

  const date = day.tasks[0]?.date;
  const [openedDate, setOpenedDate] = useState(date);
  // Not in an effect, which would first draw the rows that it folds away.
  if (date !== openedDate) {
    setOpenedDate(date);
    setWholeIds(collapsedAtOpening(day));
  }
  // A day never collapses while it is being worked on.
  const crowded = isCrowded(day);
  const openDay = useEffectEvent(() => setWholeIds(collapsedAtOpening(day)));
  useLayoutEffect(() => {
    if (!navigation.isFocused()) openDay();
  }, [crowded, navigation]);

  const liveIds = useMemo(
    () => new Set(day.groups.flatMap(earlierStopIds)),
    [day]
  );
  const earlierIds: ReadonlySet<string> = narrowed
    ? NONE
    : (heldIds ?? liveIds);
  const folds = useMemo<Folds>(
    () => ({ collapsedIds, unfoldedIds, earlierIds }),
    [collapsedIds, unfoldedIds, earlierIds]
  );

  return {
    folds,
    anyCollapsed: collapsedIds.size > 0,
    toggleAll: () =>
      setCollapsedIds(collapsedIds.size > 0 ? NONE : routeIds(day)),
    toggleGroup: (id: GroupId) => setCollapsedIds(toggled(collapsedIds, id)),
    toggleFold: (id: GroupId) => setUnfoldedIds(toggled(unfoldedIds, id)),
    /** While held, nothing more folds away, so no row slips from under the pointer. */
    holdFolds: (held: boolean) => setHeldIds(held ? liveIds : null),
    uncover: ({ id, driverId }: Task) => {
      const opened = (ids: ReadonlySet<GroupId>) =>
        ids.has(driverId) ? toggled(ids, driverId) : ids;
      setWholeIds(opened);
      setUnderFilters({ filters, ids: opened(filteredIds) });
      if (liveIds.has(id)) setUnfoldedIds(new Set(unfoldedIds).add(driverId));
    },
  };
}
