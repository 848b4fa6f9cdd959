// The ways into an import: a file, pasted cells, or the template.
import { importApi, t } from '@vanward/shared';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { Card, ListRow } from '../../../../components/ui';
import { useDownload } from '../../../../hooks/server/useDownload';
import type { SheetSource } from '../session/usePreviewCall';
import DropZone from './DropZone';
import PasteSheet from './PasteSheet';
import RecentImports from './RecentImports';

interface SourceChooserProps {
  progressId?: string;
  onChoose: (source: SheetSource) => unknown;
}

export default function SourceChooser({
  progressId,
  onChoose,
}: SourceChooserProps) {
  const download = useDownload();
  const [pasting, setPasting] = useState(false);
  const [pasted, setPasted] = useState('');

  const handlePaste = (text: string) => {
    setPasting(false);
    setPasted(text);
    onChoose({ text });
  };
  const handleTemplate = () =>
    download(importApi.template, {}, 'vanward-template.csv');
  return (
    <>
      <DropZone
        invitation={t(
          'Your own list, or an export from your shop, office system or route planner. You see every stop before it is saved.'
        )}
        progressId={progressId}
        onChoose={onChoose}
      />
      <Card rows>
        <ListRow
          icon={ClipboardPaste}
          title={t('Paste cells')}
          detail={t('From Excel, Sheets or a mail')}
          onPress={() => setPasting(true)}
        />
        <ListRow
          icon={Download}
          title={t('Download the template')}
          detail={t('The usual columns and an example')}
          onPress={handleTemplate}
        />
      </Card>
      <RecentImports />
      {pasting && (
        <PasteSheet
          earlier={pasted}
          onPaste={handlePaste}
          onClose={() => setPasting(false)}
        />
      )}
    </>
  );
}
