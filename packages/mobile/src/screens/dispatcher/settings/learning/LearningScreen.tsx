// The times that the firm has learnt, what they rest on, and the switch.
import { learningApi, t } from '@vanward/shared';
import Timer from 'lucide-react-native/icons/timer';
import ScreenFrame from '../../../../components/layout/ScreenFrame';
import {
  Card,
  ErrorState,
  LoadingState,
  SwitchRow,
} from '../../../../components/ui';
import { useFocusedQuery } from '../../../../hooks/server/useFocusedQuery';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useMember, useOrganisation } from '../../../../hooks/useMembership';
import type { DispatcherScreenProps } from '../../../../navigation/dispatcherRoutes';
import DurationsSection from './DurationsSection';
import PacesSection from './PacesSection';
import { useLearningUpdate } from './useLearningUpdate';

export default function LearningScreen({
  navigation,
}: DispatcherScreenProps<'Learning'>) {
  const admin = useMember().role === 'admin';
  const update = useLearningUpdate();
  const attempt = useAttempt();
  const durations = useFocusedQuery(learningApi.durations, { query: {} });
  const paces = useFocusedQuery(learningApi.paces, {});
  const error = durations.error ?? paces.error;

  function renderLearnt() {
    if (durations.data && paces.data)
      return (
        <>
          <DurationsSection durations={durations.data} />
          <PacesSection vehicles={paces.data.vehicles} editable={admin} />
        </>
      );
    return error ? (
      <ErrorState
        title={t('The learnt times could not be loaded')}
        error={error}
        onRetry={() => Promise.all([durations.refetch(), paces.refetch()])}
      />
    ) : (
      <LoadingState />
    );
  }

  return (
    <ScreenFrame
      title={t('Learnt times')}
      onBack={() => navigation.popTo('Tabs', { screen: 'Settings' })}
    >
      <Card rows>
        <SwitchRow
          icon={Timer}
          label={t('Learn from our visits')}
          detail={t(
            'Plans, prices and expected times follow how long your stops and drives really take. It needs only the drivers’ taps.'
          )}
          value={useOrganisation().learnTimes}
          disabled={!admin}
          onChange={learnTimes => attempt(() => update({ learnTimes }))}
        />
      </Card>
      {renderLearnt()}
    </ScreenFrame>
  );
}
