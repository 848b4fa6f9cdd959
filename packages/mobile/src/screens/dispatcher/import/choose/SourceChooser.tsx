// The ways into an import: a file, pasted cells, or the template.
import { importApi } from '@vanward/shared';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { Banner, Card, ListRow } from '../../../../components/ui';
import { useDevice } from '../../../../device/DeviceProvider';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useHttp } from '../../../../hooks/useHttp';
import type { SheetSource } from '../session/usePreviewCall';
import DropZone from './DropZone';
import PasteSheet from './PasteSheet';

interface SourceChooserProps {
  progressId?: string;
  failure?: string;
  onChoose: (source: SheetSource) => unknown;
}

export default function SourceChooser({
  progressId,
  failure,
  onChoose,
}: SourceChooserProps) {
  const { files } = useDevice();
  const http = useHttp();
  const attempt = useAttempt();
  const [pasting, setPasting] = useState(false);
  const [pasted, setPasted] = useState('');

  const handlePaste = (text: string) => {
    setPasting(false);
    setPasted(text);
    onChoose({ text });
  };
  const handleTemplate = () =>
    attempt(() =>
      files.handOver({
        ...http.locate(importApi.template, {}),
        fileName: 'vanward-template.csv',
        mime: 'text/csv',
      })
    );
  return (
    <>
      {!!failure && <Banner tone="trouble" message={failure} />}
      <DropZone progressId={progressId} onChoose={onChoose} />
      <Card rows>
        <ListRow
          icon={ClipboardPaste}
          title="Paste cells"
          detail="Straight from Excel, Sheets or an e-mail"
          onPress={() => setPasting(true)}
        />
        <ListRow
          icon={Download}
          title="Download the template"
          detail="The usual columns, with an example row"
          onPress={handleTemplate}
        />
      </Card>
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
