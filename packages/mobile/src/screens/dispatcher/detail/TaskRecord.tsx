// A task's sections, with what happened before what was asked for.
import { t, type TaskDetail } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import ClientSection from './ClientSection';
import OrderSection from '../../../components/door/OrderSection';
import { DocumentRow } from '../../../components/files';
import OfflineBanner from '../../../components/layout/OfflineBanner';
import ScreenSection from '../../../components/layout/ScreenSection';
import { AppText, Card } from '../../../components/ui';
import { space } from '../../../theme/tokens';
import FieldsSection from './FieldsSection';
import FromClientSection from './FromClientSection';
import HistorySection from './history/HistorySection';
import MailsSection from './MailsSection';
import OtherHalfCard from './OtherHalfCard';
import LinkedClientCard from './LinkedClientCard';
import SenderSection from './SenderSection';
import TaskHeadline from './TaskHeadline';
import TaskNotices from './TaskNotices';
import TripCard from './TripCard';
import TripFigures from './TripFigures';
import VisitsSection from './visits/VisitsSection';

interface TaskRecordProps {
  task: TaskDetail;
}

export default function TaskRecord({ task }: TaskRecordProps) {
  return (
    <>
      <View style={styles.summary}>
        <OfflineBanner />
        <TaskHeadline task={task} />
        <TaskNotices task={task} />
        <TripCard task={task} />
        <OtherHalfCard task={task} />
        <LinkedClientCard task={task} />
        <TripFigures metrics={task.metrics} />
      </View>
      <FromClientSection task={task} />
      <VisitsSection task={task} />
      <OrderSection task={task} />
      <ClientSection task={task} />
      <MailsSection task={task} />
      {!!task.notes && (
        <ScreenSection title={t('Notes')}>
          <Card>
            <AppText selectable>{task.notes}</AppText>
          </Card>
        </ScreenSection>
      )}
      <SenderSection task={task} />
      <HistorySection task={task} />
      {task.documents.length > 0 && (
        <ScreenSection title={t('Documents')}>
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
