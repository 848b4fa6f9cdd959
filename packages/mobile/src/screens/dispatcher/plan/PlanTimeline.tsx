// The plan's drivers on the timeline: their days as they are, or as the plan would have them.
import { useMemo } from 'react';
import { useNow } from '../../../hooks/useNow';
import { useDay } from '../dispatch/day/useDay';
import type { LaneRoute } from '../timeline/lanes';
import type { TimelineHandlers } from '../timeline/timelineHandlers';
import TimelinePanel from '../timeline/TimelinePanel';
import { useLanes } from '../timeline/useLanes';
import type { Viewpoint } from './preview/useViewpoint';

interface PlanTimelineProps {
  date: string;
  planned: LaneRoute[];
  viewpoint: Viewpoint;
  handlers: TimelineHandlers;
  frozen: boolean;
  onShowList: () => void;
}

export default function PlanTimeline({
  planned,
  viewpoint: { side, driverId, taskId },
  frozen,
  ...timeline
}: PlanTimelineProps) {
  const nowMs = useNow();
  const { groups } = useDay(timeline.date, nowMs);
  const present = useMemo(
    () =>
      planned.flatMap(
        ({ driver }) =>
          groups.find(group => group.driverId === driver.id)?.timed ?? []
      ),
    [groups, planned]
  );
  const isBefore = side === 'before';
  const lanes = useLanes(isBefore ? present : planned, timeline.date, nowMs);
  const selectedIds = useMemo(() => new Set(taskId ? [taskId] : []), [taskId]);
  return (
    <TimelinePanel
      {...timeline}
      lanes={lanes}
      nowMs={nowMs}
      selectedIds={selectedIds}
      focusId={taskId}
      onlyDriverId={driverId}
      frozen={frozen || isBefore}
    />
  );
}
