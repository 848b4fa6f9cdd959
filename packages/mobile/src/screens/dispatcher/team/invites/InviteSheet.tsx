// Invites someone by e-mail.
import { inviteDraftSchema, memberNameSchema, t } from '@vanward/shared';
import { z } from 'zod';
import { SaveSheet, TextField, useZodForm } from '../../../../components/forms';
import RoleField from '../RoleField';
import { useInvite } from './useInvite';

interface InviteSheetProps {
  onClose: () => void;
}

const schema = inviteDraftSchema.extend({
  name: z
    .string()
    .transform(name => name.trim() || undefined)
    .pipe(memberNameSchema.optional()),
});

export default function InviteSheet({ onClose }: InviteSheetProps) {
  const invite = useInvite();
  const { control, ...saving } = useZodForm(
    schema,
    { email: '', name: '', role: 'driver' },
    body => invite(body).then(onClose)
  );
  return (
    <SaveSheet
      title={t('Invite someone')}
      subtitle={t('They get a mail with a link to sign in.')}
      saving={saving}
      saveLabel={t('Send invite')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="email"
        label={t('E-mail address')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="off"
        autoFocus
      />
      <TextField
        control={control}
        name="name"
        label={t('Name (optional)')}
        autoComplete="off"
        autoCapitalize="words"
      />
      <RoleField control={control} name="role" />
    </SaveSheet>
  );
}
