// The ways out of a stop other than its usual Complete.
import { stepLabels, STEPS, t, type Task } from '@vanward/shared';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Card, ListRow } from '../../../components/ui';
import { useAppDispatch } from '../../../store/hooks';
import { openFinishSheet } from '../finish/openFinishSheet';
import type { Stepper } from '../parts/useTakeStep';
import FailSheet from './FailSheet';

interface SetbackRowsProps {
  task: Task;
  stepper: Stepper;
}

export default function SetbackRows({ task, stepper }: SetbackRowsProps) {
  const dispatch = useAppDispatch();
  const [failing, setFailing] = useState(false);
  return (
    <>
      <Card rows>
        {STEPS.complete.from.includes(task.state) && (
          <ListRow
            icon={ClipboardPen}
            title={t('Record goods or money')}
            detail={t('If you took something back, or were paid')}
            onPress={() => dispatch(openFinishSheet(task, true))}
          />
        )}
        {STEPS.put_back.from.includes(task.state) && (
          <ListRow
            icon={Undo2}
            title={stepLabels().put_back}
            detail={
              task.state === 'en_route'
                ? t('If you started the wrong stop')
                : t('If you tapped Arrived by mistake')
            }
            trailing={null}
            disabled={stepper.settling}
            onPress={() => stepper.take(task, 'put_back')}
          />
        )}
        <ListRow
          icon={CircleX}
          tone="trouble"
          title={t('Fail task')}
          detail={t('If it cannot be done')}
          onPress={() => setFailing(true)}
        />
      </Card>
      {failing && <FailSheet task={task} onClose={() => setFailing(false)} />}
    </>
  );
}
