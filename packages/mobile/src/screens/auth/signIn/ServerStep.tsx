// Asks a phone which server its firm uses.
import { t } from '@vanward/shared';
import { z } from 'zod';
import {
  FailureBanner,
  TextField,
  useZodForm,
} from '../../../components/forms';
import { Button } from '../../../components/ui';
import {
  invitedEmailIn,
  serverAddressSchema,
} from '../../../helpers/serverAddress';
import { useAppDispatch } from '../../../store/hooks';
import { connectTo } from '../../../store/session/sessionThunks';
import AuthFrame from '../AuthFrame';

interface ServerStepProps {
  /** From an invite's link, or the address used before. */
  suggestion: string;
  /** Gets the invited address, if an invite's link was pasted. */
  onConnected: (email?: string) => void;
}

const schema = z.object({ address: serverAddressSchema });

export default function ServerStep({
  suggestion,
  onConnected,
}: ServerStepProps) {
  const dispatch = useAppDispatch();
  const { form, control, submit, busy, failure } = useZodForm(
    schema,
    { address: suggestion },
    async ({ address }): Promise<void> => {
      if (await dispatch(connectTo(address)))
        return onConnected(invitedEmailIn(form.getValues('address')));
      form.setError('address', {
        message: t(
          'No Vanward server answered there. Check the address and your connection.'
        ),
      });
    }
  );
  return (
    <AuthFrame
      title={t('Connect to your firm')}
      intro={
        suggestion
          ? t('Check that this is your firm’s address.')
          : t('Enter the address from your invite, or paste its link.')
      }
    >
      <TextField
        control={control}
        name="address"
        label={t('Server address')}
        placeholder="dispatch.example.com"
        inputMode="url"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FailureBanner failure={failure} />
      <Button large label={t('Connect')} busy={busy} onPress={submit} />
    </AuthFrame>
  );
}
