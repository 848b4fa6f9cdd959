// Which groups are collapsed, and which show their earlier stops.
import type { Task } from '@vanward/shared';
import { useMemo, useState } from 'react';
import type { Day } from '../day/buildDay';
import { earlierStopIds, type Folds, type GroupId } from '../day/folding';

const NONE: ReadonlySet<never> = new Set();

function toggled(ids: ReadonlySet<GroupId>, id: GroupId) {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

/** A list that is `narrowed` by a search or a state shows every match. */
export function useFolds(day: Day, narrowed: boolean) {
  const [collapsedIds, setCollapsedIds] = useState<ReadonlySet<GroupId>>(NONE);
  const [unfoldedIds, setUnfoldedIds] = useState<ReadonlySet<GroupId>>(NONE);
  const [heldIds, setHeldIds] = useState<ReadonlySet<string> | null>(null);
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

  const toggleGroup = (id: GroupId) =>
    setCollapsedIds(toggled(collapsedIds, id));
  return {
    folds,
    toggleGroup,
    collapse: (ids: GroupId[]) => setCollapsedIds(new Set(ids)),
    toggleFold: (id: GroupId) => setUnfoldedIds(toggled(unfoldedIds, id)),
    /** While held, nothing more folds away, so no row slips from under the pointer. */
    holdFolds: (held: boolean) => setHeldIds(held ? liveIds : null),
    uncover: ({ id, driverId }: Task) => {
      if (collapsedIds.has(driverId)) toggleGroup(driverId);
      if (liveIds.has(id)) setUnfoldedIds(new Set(unfoldedIds).add(driverId));
    },
  };
}
