// Takes cells copied from a spreadsheet, or a plain list of addresses.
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
      title="Paste cells"
      width={640}
      dirty={text !== earlier}
      onClose={onClose}
      action={{
        label: 'Preview',
        disabled: !text.trim(),
        onPress: () => onPaste(text),
      }}
    >
      <FieldFrame
        label="Cells"
        hint="Copy the rows with their headings. A list with one address on each line works too."
      >
        <TextBox
          label="Cells"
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
