// A task's sections, with what happened before what was asked for.
import type { TaskDetail } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import ClientSection from './ClientSection';
import { DocumentRow } from '../../../components/files';
import OfflineBanner from '../../../components/layout/OfflineBanner';
import ScreenSection from '../../../components/layout/ScreenSection';
import { AppText, Card, Timeline } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { space } from '../../../theme/tokens';
import FieldsSection from './FieldsSection';
import { historyItems } from './historyItems';
import MailsSection from './MailsSection';
import ProofSection from './ProofSection';
import TaskHeadline from './TaskHeadline';
import TaskNotices from './TaskNotices';
import TripCard from './TripCard';
import TripFigures from './TripFigures';

interface TaskRecordProps {
  task: TaskDetail;
}

export default function TaskRecord({ task }: TaskRecordProps) {
  const { timezone } = useOrganisation();

  return (
    <>
      <View style={styles.summary}>
        <OfflineBanner />
        <TaskHeadline task={task} />
        <TaskNotices task={task} />
        <TripCard task={task} />
        <TripFigures metrics={task.metrics} />
      </View>
      <ProofSection task={task} />
      <ClientSection task={task} />
      <MailsSection task={task} />
      {!!task.notes && (
        <ScreenSection title="Notes">
          <Card>
            <AppText selectable>{task.notes}</AppText>
          </Card>
        </ScreenSection>
      )}
      <ScreenSection title="History">
        <Card>
          <Timeline items={historyItems(task, timezone)} />
        </Card>
      </ScreenSection>
      {task.documents.length > 0 && (
        <ScreenSection title="Documents">
          <Card rows>
            {task.documents.map(document => (
              <DocumentRow key={document.id} document={document} />
            ))}
          </Card>
        </ScreenSection>
      )}
      <FieldsSection task={task} />
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.m } });
