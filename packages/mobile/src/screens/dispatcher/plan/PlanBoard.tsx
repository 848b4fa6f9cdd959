// The choices, the wait and the preview in turn, beside the map.
import { formatDate } from '@vanward/shared';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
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
import ChoiceForm from './choices/ChoiceForm';
import { useChoices, type InitialDrivers } from './choices/useChoices';
import PlanActions from './PlanActions';
import PlanMap from './PlanMap';
import PlanningState from './PlanningState';
import PreviewList from './preview/PreviewList';
import SideSwitch from './preview/SideSwitch';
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
          label="Back"
          onPress={onLeave}
        />
      )}
      {step.kind === 'preview' && !step.undoId && (
        <SideSwitch side={viewpoint.side} onChange={viewpoint.showSide} />
      )}
    </View>
  );

  return (
    <MapLayout
      ref={layout}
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
          title="Plan day"
          subtitle={formatDate(date, 'cccc d LLLL')}
          onBack={onLeave}
        />
      ) : (
        <>
          <SplitLine style={styles.title}>
            <AppText variant="title" level={1}>
              Plan day
            </AppText>
            {step.kind !== 'choosing' && (
              <AppText tone="neutral">{formatDate(date)}</AppText>
            )}
          </SplitLine>
          <Divider />
        </>
      )}
      {choices.live.loaded && <OfflineBanner pinned style={styles.notice} />}
      {step.kind === 'choosing' && (
        <ChoiceForm choices={choices} onDateChange={onDateChange} />
      )}
      {step.kind === 'planning' && (
        <PlanningState key={step.id} id={step.id} choices={choices} />
      )}
      {step.kind === 'preview' && (
        <PreviewList
          proposal={step.proposal}
          viewpoint={viewpoint}
          onPlanAgain={handlePlan}
          onRemedy={planning.remedy}
          onTakeBack={step.undoId || step.busy ? undefined : planning.takeBack}
        />
      )}
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  title: { paddingHorizontal: GUTTER, paddingBottom: space.s },
  notice: { marginHorizontal: GUTTER, marginTop: space.m },
});
