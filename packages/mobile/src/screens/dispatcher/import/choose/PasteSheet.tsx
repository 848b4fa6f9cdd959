// Takes cells copied from a spreadsheet, or a plain list of addresses.
import { t } from '@vanward/shared';
import { useState } from 'react';
import { FieldFrame } from '../../../../components/forms';
import { FormSheet, TextBox } from '../../../../components/ui';

interface PasteSheetProps {
  /** What was pasted last time, in case it was refused. */
  earlier: string;
  onPaste: (text: string) => void;
  onClose: () => void;
}

export default function PasteSheet({
  earlier,
  onPaste,
  onClose,
}: PasteSheetProps) {
  const [text, setText] = useState(earlier);
  return (
    <FormSheet
      title={t('Paste cells')}
      width={640}
      dirty={text !== earlier}
      onClose={onClose}
      action={{
        label: t('Preview'),
        disabled: !text.trim(),
        onPress: () => onPaste(text),
      }}
    >
      <FieldFrame
        label={t('Cells')}
        hint={t(
          'Copy the rows with their headings. A list with one address on each line works too.'
        )}
      >
        <TextBox
          label={t('Cells')}
          multiline
          numberOfLines={10}
          autoFocus
          autoCorrect={false}
          value={text}
          onChangeText={setText}
        />
      </FieldFrame>
    </FormSheet>
  );
}
