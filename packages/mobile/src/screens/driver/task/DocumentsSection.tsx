// The documents that dispatch has attached to a stop.
import { t } from '@vanward/shared';
import { DocumentRow } from '../../../components/files';
import ScreenSection from '../../../components/layout/ScreenSection';
import { Card } from '../../../components/ui';
import { useAppSelector } from '../../../store/hooks';
import { selectDocuments } from '../../../store/live/liveSelectors';

interface DocumentsSectionProps {
  taskId: string;
}

export default function DocumentsSection({ taskId }: DocumentsSectionProps) {
  const documents = useAppSelector(selectDocuments).filter(
    document => document.taskId === taskId
  );
  if (documents.length === 0) return null;
  return (
    <ScreenSection title={t('Documents')}>
      <Card rows>
        {documents.map(document => (
          <DocumentRow key={document.id} document={document} keepOffline />
        ))}
      </Card>
    </ScreenSection>
  );
}
