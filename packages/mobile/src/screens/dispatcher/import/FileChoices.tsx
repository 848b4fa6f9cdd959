// How the file itself is read: which of a workbook's sheets, and in which encoding.
import {
  encodingLabels,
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

const ENCODING_OPTIONS = TEXT_ENCODINGS.map(value => ({
  value,
  label: encodingLabels()[value],
}));

export default function FileChoices({
  preview,
  onSheet,
  onEncoding,
}: FileChoicesProps) {
  const { sheets, sheet, encoding } = preview;
  return (
    <>
      {sheets.length > 1 && (
        <FieldFrame label="Sheet">
          <SelectBox
            label="Sheet"
            options={sheets.map(value => ({ value, label: value }))}
            value={sheet ?? ''}
            onChange={onSheet}
          />
        </FieldFrame>
      )}
      {encoding && (
        <FieldFrame label="Encoding">
          <SelectBox
            label="Encoding"
            options={ENCODING_OPTIONS}
            value={encoding}
            onChange={onEncoding}
          />
        </FieldFrame>
      )}
    </>
  );
}
