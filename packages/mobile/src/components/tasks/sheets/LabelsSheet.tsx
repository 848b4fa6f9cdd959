// Downloads the labels of one task, one route or a whole day, for a chosen paper.
import { exportApi, formatDate, t, type LabelPaper } from '@vanward/shared';
import FileText from 'lucide-react-native/icons/file-text';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useDownload } from '../../../hooks/server/useDownload';
import { AppText, Card, FormSheet, ListRow } from '../../ui';
import type { TaskSheetProps } from '../taskActions';
import { forTasks } from '../taskWords';

const papers = () =>
  [
    {
      paper: 'a4',
      icon: FileText,
      title: t('A4 sheets'),
      detail: t('Eight labels of 105 × 74 mm on each'),
    },
    {
      paper: 'roll',
      icon: Tag,
      title: t('Label printer'),
      detail: t('One label of 4 × 6 inches on each page'),
    },
  ] as const;

function scopeOf([first, ...others]: TaskSheetProps['tasks']) {
  const { id: taskId, date, driverId } = first;
  if (others.length === 0) return { date, taskId };
  return driverId && others.every(task => task.driverId === driverId)
    ? { date, driverId }
    : { date };
}

export default function LabelsSheet({ tasks, onClose }: TaskSheetProps) {
  const download = useDownload();
  const [busy, setBusy] = useState(false);
  const scope = scopeOf(tasks);
  async function handleChoose(paper: LabelPaper) {
    setBusy(true);
    await download(
      exportApi.labels,
      { query: { ...scope, paper } },
      `labels-${scope.date}.pdf`
    );
    onClose();
  }
  return (
    <FormSheet
      title={t('Print labels')}
      subtitle={tasks.length === 1 ? forTasks(tasks) : formatDate(scope.date)}
      onClose={onClose}
    >
      <Card rows>
        {papers().map(({ paper, ...words }) => (
          <ListRow
            key={paper}
            {...words}
            disabled={busy}
            onPress={() => handleChoose(paper)}
          />
        ))}
      </Card>
      <AppText variant="detail" tone="neutral">
        {t(
          'Each item gets a label with its barcode and stop number, so print once the routes are settled.'
        )}
      </AppText>
    </FormSheet>
  );
}
