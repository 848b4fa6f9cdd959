// The way to say that a stop was completed by mistake.
import { isDelivered, t, type Task } from '@vanward/shared';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import MistakeForm from '../../../components/door/MistakeForm';
import { Card, ListRow } from '../../../components/ui';
import { useAppDispatch } from '../../../store/hooks';
import { takeStep } from '../../../store/outbox/taps';
import { useTaskInHand } from '../inHand/useTaskInHand';

interface MistakeRowProps {
  task: Task;
}

export default function MistakeRow({ task }: MistakeRowProps) {
  const dispatch = useAppDispatch();
  const [marking, setMarking] = useState(false);
  useTaskInHand(task.id, marking);
  return (
    <>
      {isDelivered(task) && (
        <Card rows>
          <ListRow
            icon={Eraser}
            title={t('Mark as a mistake')}
            detail={t('If this stop was not really done')}
            onPress={() => setMarking(true)}
          />
        </Card>
      )}
      {marking && (
        <MistakeForm
          task={task}
          onMark={reason =>
            dispatch(takeStep({ taskId: task.id, type: 'mistake', reason }))
          }
          onClose={() => setMarking(false)}
        />
      )}
    </>
  );
}
