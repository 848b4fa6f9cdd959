// How the file itself is read: which of a workbook's sheets, and in which encoding.
import {
  encodingLabels,
  t,
  TEXT_ENCODINGS,
  type ImportPreview,
  type TextEncoding,
} from '@vanward/shared';
import { FieldFrame } from '../../../components/forms';
import { SelectBox } from '../../../components/ui';

interface FileChoicesProps {
  preview: Pick<ImportPreview, 'sheets' | 'sheet' | 'encoding'>;
  onSheet: (sheet: string) => unknown;
  onEncoding: (encoding: TextEncoding) => unknown;
}

function encodingOptions() {
  const labels = encodingLabels();
  return TEXT_ENCODINGS.map(value => ({ value, label: labels[value] }));
}

export default function FileChoices({
  preview,
  onSheet,
  onEncoding,
}: FileChoicesProps) {
  const { sheets, sheet, encoding } = preview;
  return (
    <>
      {sheets.length > 1 && (
        <FieldFrame label={t('Sheet')}>
          <SelectBox
            label={t('Sheet')}
            options={sheets.map(value => ({ value, label: value }))}
            value={sheet ?? ''}
            onChange={onSheet}
          />
        </FieldFrame>
      )}
      {encoding && (
        <FieldFrame label={t('Encoding')}>
          <SelectBox
            label={t('Encoding')}
            options={encodingOptions()}
            value={encoding}
            onChange={onEncoding}
          />
        </FieldFrame>
      )}
    </>
  );
}
