// How far the server has got with a spreadsheet.
import { t } from '@vanward/shared';
import { ProgressBar } from '../../../components/ui';
import { useProgress } from '../../../hooks/server/useProgress';

interface ReadingProgressProps {
  id: string;
}

export default function ReadingProgress({ id }: ReadingProgressProps) {
  return <ProgressBar {...useProgress(id, t('Reading the rows'))} />;
}
