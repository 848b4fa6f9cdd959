// How the file itself is read: which of a workbook's sheets, and in which encoding.
import { ENCODING_LABELS, TEXT_ENCODINGS } from '@vanward/shared';
import { FieldFrame } from '../../../components/forms';
import { SelectBox } from '../../../components/ui';
import type { Review } from './session/useImport';

interface FileChoicesProps {
  review: Review;
}

const ENCODING_OPTIONS = TEXT_ENCODINGS.map(value => ({
  value,
  label: ENCODING_LABELS[value],
}));

export default function FileChoices({ review }: FileChoicesProps) {
  const { sheets, sheet, encoding } = review.preview;
  return (
    <>
      {sheets.length > 1 && (
        <FieldFrame label="Sheet">
          <SelectBox
            label="Sheet"
            options={sheets.map(value => ({ value, label: value }))}
            value={sheet ?? ''}
            onChange={chosen => void review.chooseSheet(chosen)}
          />
        </FieldFrame>
      )}
      {encoding && (
        <FieldFrame label="Encoding">
          <SelectBox
            label="Encoding"
            options={ENCODING_OPTIONS}
            value={encoding}
            onChange={chosen => void review.choose({ encoding: chosen })}
          />
        </FieldFrame>
      )}
    </>
  );
}
