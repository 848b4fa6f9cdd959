// Switches one kind of message on or off, and words it.
import {
  formatClockTime,
  formatDate,
  formatOpenSpans,
  inLocale,
  MESSAGE_SWITCHES,
  PLACEHOLDERS,
  slotWidthSchema,
  standardWording,
  t,
  wordingSchema,
  wordMessage,
  type Locale,
  type MessageKind,
} from '@vanward/shared';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  SaveSheet,
  SelectField,
  SwitchField,
  TextField,
  useZodForm,
} from '../../../../components/forms';
import ScreenSection from '../../../../components/layout/ScreenSection';
import MessagePreview from '../../../../components/organisation/MessagePreview';
import { Button } from '../../../../components/ui';
import { isEqual } from '../../../../helpers/differences';
import {
  messageWords,
  slotWidthOptions,
} from '../../../../helpers/words/messageKinds';
import { useClientLocale } from '../../../../hooks/useClientLocale';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useToday } from '../../../../hooks/useNow';
import { useOrganisationUpdate } from '../useOrganisationUpdate';

interface MessageSheetProps {
  kind: MessageKind;
  onClose: () => void;
}

const exampleValues = () => ({
  client: t('Sam', { context: 'a client’s first name, as an example' }),
  address: t('12 High Street'),
  reference: 'A-1042',
  slot: formatOpenSpans([{ start: '10:00', end: '12:00' }]),
  time: formatClockTime('10:40'),
});

export default function MessageSheet(props: MessageSheetProps) {
  const locale = useClientLocale();
  return locale && <MessageForm {...props} locale={locale} />;
}

function MessageForm({
  kind,
  locale,
  onClose,
}: MessageSheetProps & { locale: Locale }) {
  const organisation = useOrganisation();
  const update = useOrganisationUpdate();
  const today = useToday();
  const standard = inLocale(locale, standardWording)[kind];
  const setting = kind === 'slot' ? null : MESSAGE_SWITCHES[kind];
  const schema = useMemo(
    () =>
      wordingSchema(kind).extend({ on: z.boolean(), slotMin: slotWidthSchema }),
    [kind]
  );
  const { form, control, ...saving } = useZodForm(
    schema,
    {
      ...(organisation.wording[kind] ?? standard),
      on: !setting || organisation[setting],
      slotMin: organisation.slotMin,
    },
    ({ subject, text }, changes) => {
      const own = isEqual({ subject, text }, standard)
        ? null
        : { subject, text };
      return update({
        slotMin: changes.slotMin,
        ...(setting && { [setting]: changes.on }),
        ...((changes.subject || changes.text) && { wording: { [kind]: own } }),
      }).then(onClose);
    }
  );
  const [subject, text] = useWatch({ control, name: ['subject', 'text'] });
  const placeholders = PLACEHOLDERS[kind].map(name => `{${name}}`).join(' ');
  const example = inLocale(locale, () =>
    wordMessage(
      kind,
      { subject, text },
      { ...exampleValues(), firm: organisation.name, date: formatDate(today) }
    )
  );

  function handleRestore() {
    for (const field of ['subject', 'text'] as const)
      form.setValue(field, standard[field], {
        shouldDirty: true,
        shouldValidate: true,
      });
  }

  return (
    <SaveSheet
      title={messageWords()[kind].title}
      saving={saving}
      onClose={onClose}
    >
      {setting ? (
        <SwitchField
          control={control}
          name="on"
          label={t('Send this message')}
          hint={messageWords()[kind].when}
        />
      ) : (
        <SelectField
          pills
          control={control}
          name="slotMin"
          label={t('Usual width of a slot')}
          options={slotWidthOptions(organisation.slotMin)}
        />
      )}
      <TextField control={control} name="subject" label={t('Subject')} />
      <TextField
        control={control}
        name="text"
        label={t('Message')}
        hint={t('These are filled in for each client: {placeholders}', {
          placeholders,
        })}
        multiline
      />
      <ScreenSection title={t('Example')}>
        <MessagePreview {...example} />
      </ScreenSection>
      {!isEqual({ subject, text }, standard) && (
        <Button
          variant="plain"
          label={t('Use the standard words')}
          onPress={handleRestore}
        />
      )}
    </SaveSheet>
  );
}
