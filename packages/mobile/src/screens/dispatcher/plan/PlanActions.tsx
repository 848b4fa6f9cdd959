// The buttons of each step, below whatever went wrong with the last press.
import { useNavigation } from '@react-navigation/native';
import { t } from '@vanward/shared';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ComponentProps } from 'react';
import ButtonRow from '../../../components/layout/ButtonRow';
import { Banner, Button } from '../../../components/ui';
import { errorMessage } from '../../../helpers/words/errorMessage';
import type { DispatcherNavigation } from '../../../navigation/dispatcherRoutes';
import { ApiError } from '../../../services/ApiError';
import type { Choices } from './choices/useChoices';
import type { Planning } from './usePlanning';

interface PlanActionsProps {
  choices: Choices;
  planning: Planning;
  onPlan: () => unknown;
  onLeave: () => void;
}

type Action = ComponentProps<typeof Button>;

function planLabel({ request, drivers, taskCount, live }: Choices) {
  if (!live.loaded) return t('Plan', { context: 'verb' });
  if (drivers.length > 0 && request.driverIds.length === 0)
    return t('Choose at least one driver');
  return taskCount > 0
    ? t('{count, plural, one {Plan # task} other {Plan # tasks}}', {
        count: taskCount,
      })
    : t('Nothing to plan');
}

function actionsFor({ choices, planning, onPlan, onLeave }: PlanActionsProps): {
  main: Action;
  other?: Action;
} {
  const { step, canUndo, discard, toggleApplied } = planning;
  if (step.kind === 'choosing') {
    const disabled =
      choices.taskCount === 0 || choices.request.driverIds.length === 0;
    return { main: { label: planLabel(choices), disabled, onPress: onPlan } };
  }
  if (step.kind === 'planning')
    return {
      main: { label: t('Cancel'), variant: 'secondary', onPress: discard },
    };

  const { proposal, undoId, busy, failure } = step;
  if (undoId) {
    const undo = {
      label: t('Undo'),
      icon: Undo2,
      busy,
      onPress: toggleApplied,
    };
    return {
      other: canUndo ? undo : undefined,
      main: { label: t('Go to Dispatch'), onPress: onLeave },
    };
  }
  const stale = failure instanceof ApiError && !failure.retryable;
  return {
    other: { label: t('Discard'), disabled: busy, onPress: discard },
    main: stale
      ? { label: t('Plan again'), onPress: onPlan }
      : {
          label: proposal.changed ? t('Apply plan') : t('Nothing to change'),
          disabled: !proposal.changed,
          busy,
          onPress: toggleApplied,
        },
  };
}

export default function PlanActions(props: PlanActionsProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const { step, undoMove } = props.planning;
  const { main, other } = actionsFor(props);
  return (
    <>
      {step.failure ? (
        <Banner pinned tone="trouble" message={errorMessage(step.failure)} />
      ) : (
        step.kind === 'preview' &&
        !!step.undoId && (
          <Banner
            pinned
            tone="success"
            message={t('The plan is applied')}
            action={{
              label: t('Tell clients'),
              onPress: () =>
                navigation.navigate('TellClients', {
                  date: step.proposal.date,
                }),
            }}
          />
        )
      )}
      {step.kind === 'preview' &&
        step.moved &&
        !step.undoId &&
        !step.failure && (
          <Banner
            pinned
            tone="info"
            message={step.moved.summary}
            action={{ label: t('Undo'), onPress: undoMove }}
          />
        )}
      <ButtonRow>
        {other && <Button large variant="secondary" {...other} />}
        <Button large variant="primary" {...main} />
      </ButtonRow>
    </>
  );
}
