// The way past a requirement that cannot be met: a reason, which dispatch is shown.
import type { Skippable } from '@vanward/shared';
import ReasonFields from '../../../components/door/ReasonFields';
import { Button } from '../../../components/ui';

interface SkipFieldsProps {
  kind: Skippable;
  /** Undefined until the driver asks to skip. */
  reason: string | undefined;
  onChange: (reason: string | undefined) => void;
}

const WORDS = {
  scan: {
    offer: 'I cannot scan it',
    label: 'Why it was not scanned',
    back: 'Scan it after all',
    usual: ['Label damaged', 'No label', 'Not in the van', 'Scanner broken'],
  },
  photo: {
    offer: 'I cannot take a photo',
    label: 'Why there is no photo',
    back: 'Take a photo after all',
    usual: ['Client objected', 'Too dark', 'Camera broken'],
  },
  checklist: {
    offer: 'I cannot answer everything',
    label: 'Why it is not answered',
    back: 'Answer it after all',
    usual: ['Does not apply', 'Client declined'],
  },
};

export default function SkipFields({
  kind,
  reason,
  onChange,
}: SkipFieldsProps) {
  const { offer, back, ...words } = WORDS[kind];
  if (reason === undefined)
    return (
      <Button variant="plain" label={offer} onPress={() => onChange('')} />
    );
  return (
    <>
      <ReasonFields
        {...words}
        hint="Dispatch is told."
        value={reason}
        onChange={onChange}
      />
      <Button
        variant="secondary"
        label={back}
        onPress={() => onChange(undefined)}
      />
    </>
  );
}
