// Changes a member's name and role.
import {
  memberNameSchema,
  roleSchema,
  t,
  teamApi,
  type Role,
  type TeamMember,
} from '@vanward/shared';
import { z } from 'zod';
import { SaveSheet, TextField, useZodForm } from '../../../../components/forms';
import { roleWords } from '../../../../helpers/words/roles';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import { useMember } from '../../../../hooks/useMembership';
import RoleField from '../RoleField';
import { useStandDown } from './useStandDown';

interface RoleSheetProps {
  member: TeamMember;
  onClose: () => void;
}

const schema = z.object({ name: memberNameSchema, role: roleSchema });

/** What someone gives up with their role, if that calls for a question. */
function lossOf(role: Role, isMe: boolean) {
  if (role === 'driver') return t('They will no longer have a route.');
  if (role === 'dispatcher') return null;
  return isMe
    ? t(
        'You will no longer manage the team or the settings. Only another admin can make you one again.'
      )
    : t('They will no longer manage the team or the settings.');
}

export default function RoleSheet({ member, onClose }: RoleSheetProps) {
  const { id, name, role } = member;
  const me = useMember();
  const [update] = useApiMutation(teamApi.update, teamApi.list);
  const standDown = useStandDown(member);
  const { control, ...saving } = useZodForm(
    schema,
    { name, role },
    async (values, changes) => {
      const loss = changes.role && lossOf(role, id === me.id);
      const question = roleWords()[values.role].change(name);
      if (loss && !(await standDown(question, loss, t('Change role')))) return;
      await update({ params: { id }, body: changes });
      onClose();
    }
  );
  return (
    <SaveSheet title={t('Name and role')} saving={saving} onClose={onClose}>
      <TextField control={control} name="name" label={t('Name')} />
      <RoleField control={control} name="role" />
    </SaveSheet>
  );
}
