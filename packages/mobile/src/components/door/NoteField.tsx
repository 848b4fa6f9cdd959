// A note on how a stop went, which is only a button until it is wanted.
import { MAX_NOTE_LENGTH, t } from '@vanward/shared';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import type { DraftProps } from '../../helpers/outcomeDraft';
import { FieldFrame } from '../forms';
import { Button, TextBox } from '../ui';
import type { ButtonVariant } from '../ui/controls/buttonColours';

interface NoteFieldProps extends DraftProps {
  variant?: ButtonVariant;
  hint?: string;
}

export default function NoteField({
  draft: { note },
  onChange,
  variant = 'plain',
  hint,
}: NoteFieldProps) {
  const [opened, setOpened] = useState(false);
  if (!opened && note === '')
    return (
      <Button
        variant={variant}
        icon={NotebookPen}
        label={t('Add a note')}
        onPress={() => setOpened(true)}
      />
    );
  return (
    <FieldFrame label={t('Your note')} hint={hint}>
      <TextBox
        multiline
        label={t('Your note')}
        autoFocus={opened}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onFocus={() => setOpened(true)}
        onChangeText={text => onChange({ note: text })}
      />
    </FieldFrame>
  );
}
