// Deletes the organisation, once its name has been typed.
import { isNameOf, MESSAGES, organisationApi, t } from '@vanward/shared';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { TextField, useZodForm } from '../../../components/forms';
import { Banner, FormSheet } from '../../../components/ui';
import { useApiMutation } from '../../../hooks/server/useApiMutation';
import { useOrganisation } from '../../../hooks/useMembership';
import { useAppDispatch } from '../../../store/hooks';
import { refreshAccount } from '../../../store/session/sessionThunks';

interface DeleteOrganisationSheetProps {
  /** Deleting waits for a download under way, whose files it would take. */
  downloading: boolean;
  /** The offer to download everything first. */
  children: ReactNode;
  onClose: () => void;
}

export default function DeleteOrganisationSheet({
  downloading,
  children,
  onClose,
}: DeleteOrganisationSheetProps) {
  const organisation = useOrganisation();
  const dispatch = useAppDispatch();
  const [erase] = useApiMutation(organisationApi.erase);
  const name = z
    .string()
    .refine(
      typed => isNameOf(organisation, typed),
      MESSAGES.typeNameToDelete()
    );
  const { control, submit, busy, failure } = useZodForm(
    z.object({ name }),
    { name: '' },
    async query => {
      await erase({ query });
      await dispatch(refreshAccount());
    }
  );
  return (
    <FormSheet
      title={t('Delete organisation')}
      subtitle={organisation.name}
      failure={failure}
      action={{
        label: t('Delete for good'),
        variant: 'danger',
        busy,
        disabled: downloading,
        onPress: submit,
      }}
      onClose={onClose}
    >
      <Banner
        tone="trouble"
        message={t('This cannot be undone')}
        detail={t(
          'Every task, signature, photo, document and location is deleted. Everyone else is signed out, and API keys and tracking links stop working.'
        )}
      />
      {children}
      <TextField
        control={control}
        name="name"
        label={t('Type the organisation’s name to confirm')}
        autoComplete="off"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
