// A proposal: its figures, then either each driver's route or the stops left out.
import { t, type PlannedRoute, type Proposal } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import MapList from '../../../../components/layout/map/MapList';
import { Banner, TabStrip } from '../../../../components/ui';
import { GUTTER, space } from '../../../../theme/tokens';
import AdjustmentsCard from './AdjustmentsCard';
import ComparisonTable from './ComparisonTable';
import LeftOutGroupRow from './LeftOutGroupRow';
import LeftOutRow from './LeftOutRow';
import PlannedRouteRow from './PlannedRouteRow';
import PlannedStepRow from './PlannedStepRow';
import PlannedStopRow from './PlannedStopRow';
import type { Viewpoint } from './useViewpoint';

interface PreviewListProps {
  proposal: Proposal;
  viewpoint: Viewpoint;
  onPlanAgain: () => unknown;
  onRemedy: (taskIds: string[]) => unknown;
  onTakeBack?: () => void;
}

/** The stops that are behind the driver, and then every step ahead. */
function stepRows(route: PlannedRoute, viewpoint: Viewpoint) {
  const stopRow = (id: string) => (
    <PlannedStopRow
      key={id}
      route={route}
      taskId={id}
      selected={id === viewpoint.taskId}
      onPress={() => viewpoint.showTask(id)}
    />
  );
  const ahead = new Set(route.schedule.map(step => step.taskId));
  return [
    ...route.taskIds.filter(id => !ahead.has(id)).map(stopRow),
    ...route.schedule.map((step, index) =>
      step.taskId ? (
        stopRow(step.taskId)
      ) : (
        <PlannedStepRow
          driverId={route.driverId}
          key={`step ${index}`}
          step={step}
        />
      )
    ),
  ];
}

function routeRows({ proposal, viewpoint }: PreviewListProps) {
  return proposal.routes.flatMap(route => {
    const open = route.driverId === viewpoint.driverId;
    return [
      <PlannedRouteRow
        key={route.driverId}
        route={route}
        open={open}
        onPress={() => viewpoint.showDriver(open ? undefined : route.driverId)}
      />,
      ...(open ? stepRows(route, viewpoint) : []),
    ];
  });
}

const leftOutRows = ({ proposal, viewpoint, onRemedy }: PreviewListProps) =>
  proposal.leftOut.flatMap(group => {
    const open = group.cause === viewpoint.cause;
    const stops = proposal.unplanned.filter(
      stop => open && stop.cause === group.cause
    );
    return [
      <LeftOutGroupRow
        key={group.cause}
        group={group}
        open={open}
        onPress={() => viewpoint.showCause(open ? undefined : group.cause)}
        onRemedy={() => onRemedy(group.taskIds)}
      />,
      ...stops.map(stop => (
        <LeftOutRow
          key={stop.taskId}
          stop={stop}
          selected={stop.taskId === viewpoint.taskId}
          onPress={() => viewpoint.showTask(stop.taskId)}
          onRemedy={() => onRemedy([stop.taskId])}
        />
      )),
    ];
  });

export default function PreviewList(props: PreviewListProps) {
  const { proposal, viewpoint, onPlanAgain, onTakeBack } = props;
  const leftOut = proposal.unplanned.length;
  const tabs = [
    { value: 'routes', label: t('Routes') },
    {
      value: 'left_out',
      label: t('Left out ({count, number})', { count: leftOut }),
    },
  ] as const;

  const showsLeftOut = leftOut > 0 && viewpoint.tab === 'left_out';
  const header = (
    <View style={styles.header}>
      {leftOut > 0 && (
        <>
          <Banner
            tone="progress"
            message={t(
              '{count, plural, one {# task left out} other {# tasks left out}}',
              { count: leftOut }
            )}
            action={
              showsLeftOut
                ? { label: t('Plan again'), onPress: onPlanAgain }
                : {
                    label: t('See why'),
                    onPress: () => viewpoint.showTab('left_out'),
                  }
            }
            style={styles.banner}
          />
          <TabStrip
            label={t('Parts of the plan')}
            options={tabs}
            value={viewpoint.tab}
            onChange={viewpoint.showTab}
          />
        </>
      )}
      {proposal.adjustments.length > 0 && (
        <View style={styles.summary}>
          <AdjustmentsCard
            adjustments={proposal.adjustments}
            onTakeBack={onTakeBack}
          />
        </View>
      )}
      {!showsLeftOut && (
        <View style={styles.summary}>
          <ComparisonTable proposal={proposal} />
        </View>
      )}
    </View>
  );
  return (
    <MapList
      ListHeaderComponent={header}
      data={showsLeftOut ? leftOutRows(props) : routeRows(props)}
      renderItem={({ item }) => item}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.xs },
  banner: { marginHorizontal: GUTTER, marginVertical: space.s },
  summary: { paddingHorizontal: GUTTER, paddingTop: space.s },
});
