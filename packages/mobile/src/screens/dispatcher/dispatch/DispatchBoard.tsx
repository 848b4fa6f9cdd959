// One day's list, map and timeline, with everything that floats over them.
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragSurface } from '../../../components/drag';
import MapLayout, {
  type MapLayoutHandle,
} from '../../../components/layout/map/MapLayout';
import OfflineBanner from '../../../components/layout/OfflineBanner';
import { useDayKeys } from '../../../components/tasks/keys/useDayKeys';
import { useLiveRange } from '../../../hooks/server/useLiveRange';
import { useNow } from '../../../hooks/useNow';
import { useSideways, useWide } from '../../../hooks/useWide';
import { useTextScale } from '../../../theme/textScale';
import { space, TIGHT_GROWTH } from '../../../theme/tokens';
import { useDeskHeight } from '../timeline/useDeskHeight';
import { useLanes } from '../timeline/useLanes';
import DateBar from './bars/DateBar';
import DayActions from './bars/DayActions';
import { BoardContext } from './boardContext';
import BoardDetail from './BoardDetail';
import OptimiseCard from './cards/OptimiseCard';
import SelectionCard from './cards/SelectionCard';
import { useOptimise } from './cards/useOptimise';
import { useDay } from './day/useDay';
import DispatchMap from './DispatchMap';
import DispatchTimeline from './DispatchTimeline';
import DayList from './list/DayList';
import { useCramped } from './list/useCramped';
import DriverDock from './moving/DriverDock';
import MoveGhost from './moving/MoveGhost';
import WhileDragging from './moving/WhileDragging';
import { useBoardLinks } from './view/useBoardLinks';
import { useBoardView } from './view/useBoardView';
import { boardKeys } from './useBoardKeys';
import { useHandlers } from './useHandlers';

interface DispatchBoardProps {
  date: string;
  /** The task whose detail is beside the board. */
  openId?: string;
  onDateChange: (date: string) => void;
  onCloseDetail: () => void;
}

export default function DispatchBoard({
  date,
  openId,
  onDateChange,
  onCloseDetail,
}: DispatchBoardProps) {
  const wide = useWide();
  const sideways = useSideways();
  const live = useLiveRange(date);
  const layout = useRef<MapLayoutHandle>(null);
  const nowMs = useNow();
  const day = useDay(date, nowMs);
  const view = useBoardView(day);
  const { optimise, result, dismiss } = useOptimise(date);
  const handlers = useHandlers(day, view, optimise);
  const { showKeys, keysSheet } = useDayKeys({
    date,
    onDateChange,
    listed: boardKeys(),
  });
  useBoardLinks(day, view);
  const routes = useMemo(
    () =>
      day.tasks.some(task => task.driverId)
        ? day.groups.flatMap(group => group.timed ?? [])
        : [],
    [day]
  );
  const lanes = useLanes(routes, date, nowMs);
  const timelineHeight = useDeskHeight(lanes.length).height;

  const { tasks: selected, select, cursor } = view.selection;
  const largeText = useTextScale() > TIGHT_GROWTH;
  const cardHidesRows = useCramped() && largeText;
  const pickedInList = selected.length > 0 && cursor?.by !== 'map';
  useEffect(() => {
    if (cardHidesRows && pickedInList) layout.current?.moveSheet('high');
  }, [cardHidesRows, pickedInList]);

  const selectionCard = selected.some(task => task.id !== openId) && (
    <SelectionCard tasks={selected} onClose={() => select([])} />
  );
  const resultCard = result && (
    <OptimiseCard result={result} onClose={dismiss} />
  );
  const spotlightId =
    selected.length === 1 ? selected[0]?.driverId : result?.route.driverId;
  const dayActions = (
    <DayActions day={day} view={view} date={date} showKeys={showKeys} />
  );
  const dateBar = (
    <DateBar
      date={date}
      empty={live.loaded && day.tasks.length === 0}
      onDateChange={onDateChange}
    >
      {!wide && dayActions}
    </DateBar>
  );
  const timeline = (
    <DispatchTimeline
      lanes={lanes}
      day={day}
      view={view}
      date={date}
      nowMs={nowMs}
    />
  );

  return (
    <BoardContext value={handlers}>
      <DragSurface
        drag={handlers.drag}
        renderGhost={(tasks, target) => (
          <MoveGhost tasks={tasks} target={target} date={date} />
        )}
      >
        <View style={styles.columns}>
          <MapLayout
            ref={layout}
            locked
            sideways={sideways}
            overlay={wide ? dayActions : dateBar}
            card={(!wide && selectionCard) || resultCard}
            belowMap={wide && timeline}
            renderMap={insets => (
              <DispatchMap
                view={view}
                date={date}
                nowMs={nowMs}
                spotlightId={spotlightId}
                insets={insets}
                card={wide && selectionCard}
              />
            )}
          >
            {wide ? dateBar : sideways && <View style={styles.edge} />}
            {live.loaded && <OfflineBanner style={styles.notice} />}
            {!wide && view.asTimeline && lanes.length > 0 ? (
              timeline
            ) : (
              <DayList
                live={live}
                day={day}
                view={view}
                date={date}
                nowMs={nowMs}
                onSearchFocus={() => layout.current?.moveSheet('high')}
              />
            )}
          </MapLayout>
          {!!openId && (
            <BoardDetail
              taskId={openId}
              cursor={cursor}
              onClose={onCloseDetail}
            />
          )}
        </View>
        <WhileDragging>
          <DriverDock groups={day.groups} clearBelow={timelineHeight} />
        </WhileDragging>
      </DragSurface>
      {keysSheet}
    </BoardContext>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  edge: { height: space.m },
  notice: { margin: space.m, marginTop: 0 },
});
