// The ways out of a stop other than completing it.
import { STEPS, type Task } from '@vanward/shared';
import CircleX from 'lucide-react-native/icons/circle-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Card, ListRow } from '../../../components/ui';
import type { Stepper } from '../parts/useTakeStep';
import FailSheet from './FailSheet';

interface SetbackRowsProps {
  task: Task;
  stepper: Stepper;
}

export default function SetbackRows({ task, stepper }: SetbackRowsProps) {
  const [failing, setFailing] = useState(false);
  return (
    <>
      <Card rows>
        {STEPS.put_back.from.includes(task.state) && (
          <ListRow
            icon={Undo2}
            title={STEPS.put_back.label}
            detail={
              task.state === 'en_route'
                ? 'If you started the wrong stop'
                : 'If you tapped Arrived by mistake'
            }
            trailing={null}
            disabled={stepper.settling}
            onPress={() => stepper.take(task, 'put_back')}
          />
        )}
        <ListRow
          icon={CircleX}
          tone="trouble"
          title="Fail task"
          detail="If it cannot be done"
          onPress={() => setFailing(true)}
        />
      </Card>
      {failing && <FailSheet task={task} onClose={() => setFailing(false)} />}
    </>
  );
}
