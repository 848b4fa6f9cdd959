// A reason to type, with the usual ones one tap away.
import { MAX_ANSWER_LENGTH, MIN_REASON_LENGTH, t } from '@vanward/shared';
import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { FieldFrame } from '../forms';
import { PillGroup, TextBox } from '../ui';

interface ReasonFieldsProps {
  ref?: Ref<TextInput>;
  label: string;
  usual: readonly string[];
  value: string;
  onChange: (reason: string) => void;
  hint?: string;
  error?: string;
  multiline?: boolean;
}

/** The longest, where one reason begins with another. */
export const usualReasonIn = (usual: readonly string[], text: string) =>
  usual
    .filter(reason => text.toLowerCase().startsWith(reason.toLowerCase()))
    .sort((a, b) => b.length - a.length)[0] ?? '';

export default function ReasonFields({
  ref,
  label,
  usual,
  value,
  onChange,
  multiline,
  ...notes
}: ReasonFieldsProps) {
  const chosen = usualReasonIn(usual, value);

  /** A usual reason replaces another, and goes before a typed one. */
  function handleChoose(reason: string) {
    const typed = value.slice(chosen.length).replace(/^[\s.,:]+/, '');
    const both = `${reason}. ${typed}`.slice(0, MAX_ANSWER_LENGTH);
    onChange(typed.trim().length < MIN_REASON_LENGTH ? reason : both);
  }
  return (
    <>
      <PillGroup
        label={t('Usual reasons')}
        options={[...new Set(usual)].map(reason => ({
          value: reason,
          label: reason,
        }))}
        value={chosen}
        onChange={handleChoose}
      />
      <FieldFrame label={label} {...notes}>
        <TextBox
          ref={ref}
          label={label}
          multiline={multiline}
          maxLength={MAX_ANSWER_LENGTH}
          invalid={!!notes.error}
          value={value}
          onChangeText={onChange}
        />
      </FieldFrame>
    </>
  );
}
