// Exports one sender's tasks, for billing. It is offered once anyone has sent a task.
import {
  importApi,
  t,
  type AnalyticsFilter,
  type Sender,
} from '@vanward/shared';
import Download from 'lucide-react-native/icons/download';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useDownload } from '../../hooks/server/useDownload';
import { useSenders } from '../../hooks/server/useSenders';
import { AppIcon, AppText, Card, FormSheet, ListRow } from '../ui';
import { daysOf } from './useExportItems';

const asFileName = (name: string) =>
  name.toLowerCase().replaceAll(/[\s\\/:*?"<>|.]+/g, '-');

export function useSenderExport(filter: AnalyticsFilter) {
  const download = useDownload();
  const senders = useSenders();
  const [choosing, setChoosing] = useState(false);

  function handleChoice({ id, name }: Sender) {
    setChoosing(false);
    return download(
      importApi.exportTasks,
      { query: { ...filter, senderId: id } },
      `tasks-${asFileName(name)}-${daysOf(filter)}.csv`
    );
  }
  return {
    item: senders.length > 0 && {
      label: t('Export one sender’s tasks'),
      icon: Store,
      onPress: () => setChoosing(true),
    },
    sheet: choosing && (
      <FormSheet
        title={t('Export one sender’s tasks')}
        onClose={() => setChoosing(false)}
      >
        <Card rows>
          {senders.map(sender => (
            <ListRow
              key={sender.id}
              icon={Store}
              title={sender.name}
              trailing={<AppIcon icon={Download} tone="info" />}
              onPress={() => handleChoice(sender)}
            />
          ))}
        </Card>
        <AppText variant="detail" tone="neutral">
          {t(
            'The file covers the days on screen, and gives each job’s road distance for billing.'
          )}
        </AppText>
      </FormSheet>
    ),
  };
}
