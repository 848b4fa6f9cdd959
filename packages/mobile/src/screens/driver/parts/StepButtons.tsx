// The step that moves an open task on, beside whatever else suits its state.
import {
  stepLabels,
  t,
  type ActionType,
  type TaskState,
} from '@vanward/shared';
import Check from 'lucide-react-native/icons/check';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ButtonRow from '../../../components/layout/ButtonRow';
import { AppText, Button, type IconShape } from '../../../components/ui';
import { space, TIGHT_GROWTH } from '../../../theme/tokens';
import type { Stop } from './useMyDay';
import type { Stepper } from './useTakeStep';

interface StepButtonsProps {
  stop: Stop;
  /** Names the stop above the buttons, for where its card may be out of view. */
  captioned: boolean;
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
  stop: { task, number },
  captioned,
  stepper: { take, settling },
  onTheWay,
}: StepButtonsProps) {
  const main = MAIN_STEPS[task.state];
  if (!main) return null;
  const caption = t('Stop {number}: {task}', { number, task: task.title });
  return (
    <View role="group" aria-label={caption} style={styles.group}>
      {captioned && (
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={TIGHT_GROWTH}
        >
          {caption}
        </AppText>
      )}
      <ButtonRow>
        {main.type !== 'complete' && onTheWay}
        {task.state === 'arrived' && (
          <Button
            large
            variant="tinted"
            label={stepLabels().load}
            disabled={settling}
            onPress={() => take(task, 'load')}
          />
        )}
        <Button
          large
          icon={main.icon}
          label={stepLabels()[main.type]}
          disabled={settling}
          onPress={() => take(task, main.type)}
          style={styles.main}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.s },
  main: { minWidth: 132 },
});
