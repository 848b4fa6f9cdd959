// The buttons of each step, below whatever went wrong with the last press.
import { useNavigation } from '@react-navigation/native';
import { plural } from '@vanward/shared';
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
  if (!live.loaded) return 'Plan';
  if (drivers.length > 0 && request.driverIds.length === 0)
    return 'Choose at least one driver';
  return taskCount > 0
    ? plural(taskCount, {
        one: 'Plan 1 task',
        other: count => `Plan ${count} tasks`,
      })
    : 'Nothing to plan';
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
      main: { label: 'Cancel', variant: 'secondary', onPress: discard },
    };

  const { proposal, undoId, busy, failure } = step;
  if (undoId) {
    const undo = { label: 'Undo', icon: Undo2, busy, onPress: toggleApplied };
    return {
      other: canUndo ? undo : undefined,
      main: { label: 'Go to Dispatch', onPress: onLeave },
    };
  }
  const stale = failure instanceof ApiError && !failure.retryable;
  return {
    other: { label: 'Discard', disabled: busy, onPress: discard },
    main: stale
      ? { label: 'Plan again', onPress: onPlan }
      : {
          label: proposal.changed ? 'Apply plan' : 'Nothing to change',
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
            message="The plan is applied"
            action={{
              label: 'Tell clients',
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
            action={{ label: 'Undo', onPress: undoMove }}
          />
        )}
      <ButtonRow>
        {other && <Button large variant="secondary" {...other} />}
        <Button large variant="primary" {...main} />
      </ButtonRow>
    </>
  );
}
