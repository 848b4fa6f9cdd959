// A stop's address, times, notes and client.
import {
  formatDuration,
  isOpen,
  t,
  type Arrival,
  type Task,
} from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import ScreenSection from '../../../components/layout/ScreenSection';
import CallButton from '../../../components/door/CallButton';
import { AppText, Card, ListRow } from '../../../components/ui';
import { typeLabels } from '../../../helpers/words/taskTypes';
import { space } from '../../../theme/tokens';
import NavigateButton from '../parts/NavigateButton';
import { notesOf } from '../parts/notesOf';
import TaskFacts from '../parts/TaskFacts';

interface StopDetailsProps {
  task: Task;
  arrival?: Arrival;
}

const describeWork = ({ type, durationMin }: Task) =>
  [
    typeLabels()[type],
    durationMin > 0 &&
      t('about {duration}', { duration: formatDuration(durationMin * 60) }),
  ]
    .filter(Boolean)
    .join(' · ');

const renderNote = (title: string, note?: string | null) =>
  !!note && (
    <ScreenSection title={title}>
      <Card>
        <AppText variant="lead" weight={400} selectable>
          {note}
        </AppText>
      </Card>
    </ScreenSection>
  );

export default function StopDetails({ task, arrival }: StopDetailsProps) {
  const notes = notesOf(task);
  const { address, clientName, clientPhone } = task;
  const [client, clientDetail] = [clientName, clientPhone].filter(Boolean);

  return (
    <>
      <Card>
        <View style={styles.heading}>
          <AppText variant="label" tone="neutral">
            {describeWork(task)}
          </AppText>
          <AppText variant="title" level={2}>
            {task.title}
          </AppText>
          <AppText variant="lead" weight={400} selectable>
            {address}
          </AppText>
          {!!task.reference && (
            <AppText tone="neutral" selectable>
              {t('Reference {reference}', { reference: task.reference })}
            </AppText>
          )}
        </View>
        <TaskFacts task={task} arrival={arrival} />
        {task.pinSource === 'street' && isOpen(task.state) && (
          <AppText tone="progress">
            {t('The pin marks only the street. Look for the number.')}
          </AppText>
        )}
        <NavigateButton to={task} />
      </Card>
      {renderNote(t('From the client'), task.clientNote)}
      {renderNote(t('Notes'), notes)}
      {!!client && (
        <ScreenSection title={t('Client')}>
          <Card rows>
            <ListRow
              title={client}
              detail={clientDetail}
              aside={
                !!clientPhone && <CallButton phone={clientPhone} showLabel />
              }
            />
          </Card>
        </ScreenSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: space.xs } });
