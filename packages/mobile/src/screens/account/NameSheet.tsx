// Changes the name by which colleagues and clients know a member.
import { accountApi } from '@vanward/shared';
import { FailureBanner, TextField, useZodForm } from '../../components/forms';
import { FormSheet } from '../../components/ui';
import { useAccountMutation } from '../../hooks/useAccountMutation';
import { useMember } from '../../hooks/useMembership';

interface NameSheetProps {
  onClose: () => void;
}

export default function NameSheet({ onClose }: NameSheetProps) {
  const { name } = useMember();
  const [update] = useAccountMutation(accountApi.update);
  const { control, submit, busy, dirty, failure } = useZodForm(
    accountApi.update.body,
    { name },
    body => update({ body }).then(onClose)
  );
  return (
    <FormSheet
      title="Your name"
      dirty={dirty}
      action={{ label: 'Save', busy, onPress: submit }}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoComplete="name"
        autoFocus
        onSubmitEditing={submit}
      />
      <FailureBanner failure={failure} />
    </FormSheet>
  );
}
