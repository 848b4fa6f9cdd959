// The shop or software that sent a task, and the metadata that it keeps there.
import { NO_DATA, t, type Task } from '@vanward/shared';
import Store from 'lucide-react-native/icons/store';
import ScreenSection from '../../../components/layout/ScreenSection';
import { Card, ListRow } from '../../../components/ui';

interface SenderSectionProps {
  task: Task;
}

const formatMetadata = (value: unknown) =>
  typeof value === 'string' ? value : JSON.stringify(value ?? undefined);

export default function SenderSection({ task }: SenderSectionProps) {
  const { senderName } = task;
  const entries = Object.entries(task.metadata);
  if (!senderName && entries.length === 0) return null;
  return (
    <ScreenSection title={senderName ? t('Sender') : t('Metadata')}>
      <Card rows>
        {!!senderName && <ListRow icon={Store} title={senderName} />}
        {entries.map(([name, value]) => (
          <ListRow
            key={name}
            title={name}
            value={formatMetadata(value) || NO_DATA}
          />
        ))}
      </Card>
    </ScreenSection>
  );
}
