// The step that moves an open task on, beside whatever else suits its state.
import {
  STEPS,
  type ActionType,
  type Task,
  type TaskState,
} from '@vanward/shared';
import Check from 'lucide-react-native/icons/check';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ButtonRow from '../../../components/layout/ButtonRow';
import { Button, type IconShape } from '../../../components/ui';
import type { Stepper } from './useTakeStep';

interface StepButtonsProps {
  task: Task;
  stepper: Stepper;
  /** Shown beside the step until the driver has arrived. */
  onTheWay?: ReactNode;
}

const MAIN_STEPS: Partial<
  Record<TaskState, { type: ActionType; icon: IconShape }>
> = {
  assigned: { type: 'start', icon: Play },
  en_route: { type: 'arrive', icon: MapPinCheck },
  arrived: { type: 'complete', icon: Check },
  loading: { type: 'complete', icon: Check },
};

export default function StepButtons({
  task,
  stepper: { take, settling },
  onTheWay,
}: StepButtonsProps) {
  const main = MAIN_STEPS[task.state];
  if (!main) return null;
  return (
    <ButtonRow>
      {main.type !== 'complete' && onTheWay}
      {task.state === 'arrived' && (
        <Button
          large
          variant="tinted"
          label={STEPS.load.label}
          disabled={settling}
          onPress={() => take(task, 'load')}
        />
      )}
      <Button
        large
        icon={main.icon}
        label={STEPS[main.type].label}
        disabled={settling}
        onPress={() => take(task, main.type)}
        style={styles.main}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ main: { minWidth: 132 } });
