// The choices, the wait and the preview in turn, beside the map.
import { formatDate, t } from '@vanward/shared';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragSurface } from '../../../components/drag';
import MapLayout, {
  type MapLayoutHandle,
} from '../../../components/layout/map/MapLayout';
import OfflineBanner from '../../../components/layout/OfflineBanner';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import {
  AppText,
  Divider,
  IconButton,
  SplitLine,
} from '../../../components/ui';
import { useWide } from '../../../hooks/useWide';
import { GUTTER, space } from '../../../theme/tokens';
import MoveGhost from '../dispatch/moving/MoveGhost';
import TimelineButton from '../timeline/TimelineButton';
import ChoiceForm from './choices/ChoiceForm';
import { useChoices, type InitialDrivers } from './choices/useChoices';
import PlanActions from './PlanActions';
import PlanMap from './PlanMap';
import PlanningState from './PlanningState';
import PlanTimeline from './PlanTimeline';
import PreviewList from './preview/PreviewList';
import SideSwitch from './preview/SideSwitch';
import { usePlanMoves } from './preview/usePlanMoves';
import { useViewpoint } from './preview/useViewpoint';
import { usePlanning } from './usePlanning';

interface PlanBoardProps {
  date: string;
  initialDrivers: InitialDrivers;
  onDateChange: (date: string) => void;
  onLeave: () => void;
}

export default function PlanBoard({
  date,
  initialDrivers,
  onDateChange,
  onLeave,
}: PlanBoardProps) {
  const wide = useWide();
  const layout = useRef<MapLayoutHandle>(null);
  const choices = useChoices(date, initialDrivers);
  const planning = usePlanning(date);
  const { step } = planning;
  const proposal = step.kind === 'preview' ? step.proposal : undefined;
  const viewpoint = useViewpoint(proposal);
  const { planned, handlers } = usePlanMoves(planning, viewpoint);
  const [asTimeline, showTimeline] = useState(false);
  const timelineInSheet = !wide && asTimeline && !!planned;

  const handlePlan = () => {
    layout.current?.moveSheet('half');
    return planning.start(choices.request);
  };
  const overlay = (
    <View style={styles.overlay}>
      {!wide && (
        <IconButton
          variant="floating"
          icon={ArrowLeft}
          label={t('Back')}
          onPress={onLeave}
          style={styles.back}
        />
      )}
      {planned && !asTimeline && (
        <TimelineButton onPress={() => showTimeline(true)} />
      )}
      {step.kind === 'preview' &&
        !step.undoId &&
        step.proposal.before.stopCount > 0 && (
          <SideSwitch side={viewpoint.side} onChange={viewpoint.showSide} />
        )}
    </View>
  );
  const timeline = planned && step.kind === 'preview' && (
    <PlanTimeline
      date={date}
      planned={planned.routes}
      viewpoint={viewpoint}
      handlers={handlers}
      frozen={!!step.undoId || !!step.busy || choices.live.offline}
      onShowList={() => showTimeline(false)}
    />
  );

  return (
    <DragSurface
      drag={handlers.drag}
      renderGhost={(tasks, target) => (
        <MoveGhost tasks={tasks} target={target} date={date} plan={planned} />
      )}
    >
      <MapLayout
        ref={layout}
        locked={timelineInSheet}
        belowMap={wide && timeline}
        overlay={overlay}
        renderMap={insets => (
          <PlanMap
            request={choices.request}
            proposal={proposal}
            viewpoint={viewpoint}
            insets={insets}
          />
        )}
        footer={
          <PlanActions
            choices={choices}
            planning={planning}
            onPlan={handlePlan}
            onLeave={onLeave}
          />
        }
      >
        {wide ? (
          <ScreenHeader
            title={t('Plan day')}
            subtitle={formatDate(date, 'full')}
            onBack={onLeave}
          />
        ) : (
          !timelineInSheet && (
            <>
              <SplitLine style={styles.title}>
                <AppText variant="title" level={1}>
                  {t('Plan day')}
                </AppText>
                {step.kind !== 'choosing' && (
                  <AppText tone="neutral">{formatDate(date)}</AppText>
                )}
              </SplitLine>
              <Divider />
            </>
          )
        )}
        {choices.live.loaded && <OfflineBanner pinned style={styles.notice} />}
        {step.kind === 'choosing' && (
          <ChoiceForm choices={choices} onDateChange={onDateChange} />
        )}
        {step.kind === 'planning' && (
          <PlanningState key={step.id} id={step.id} choices={choices} />
        )}
        {timelineInSheet && timeline}
        {step.kind === 'preview' && !timelineInSheet && (
          <PreviewList
            proposal={step.proposal}
            viewpoint={viewpoint}
            onPlanAgain={handlePlan}
            onRemedy={planning.remedy}
            onTakeBack={
              step.undoId || step.busy ? undefined : planning.takeBack
            }
          />
        )}
      </MapLayout>
    </DragSurface>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  back: { marginRight: 'auto' },
  title: { paddingHorizontal: GUTTER, paddingBottom: space.s },
  notice: { marginHorizontal: GUTTER, marginTop: space.m },
});
