// Downloads one visit's proof as a PDF.
import { exportApi, t, type Visit } from '@vanward/shared';
import FileCheck from 'lucide-react-native/icons/file-check';
import { ListRow } from '../../../../components/ui';
import { useDownload } from '../../../../hooks/server/useDownload';

interface ProofDownloadRowProps {
  taskId: string;
  visit: Visit;
  title: string;
  detail?: string;
}

const proofFileName = ({ reference, title, date }: Visit) =>
  `${t('proof', { context: 'in a file name' })}-${(reference ?? title).replaceAll(/[^\p{L}\p{N}]+/gu, '-')}-${date}.pdf`;

export default function ProofDownloadRow({
  taskId,
  visit,
  ...words
}: ProofDownloadRowProps) {
  const download = useDownload();
  const input = { params: { id: taskId }, query: { visit: visit.number } };

  return (
    <ListRow
      {...words}
      icon={FileCheck}
      trailing={null}
      onPress={() => download(exportApi.proof, input, proofFileName(visit))}
    />
  );
}
