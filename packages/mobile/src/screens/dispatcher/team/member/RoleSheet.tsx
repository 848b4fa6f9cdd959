// Changes a member's name and role.
import {
  memberNameSchema,
  roleSchema,
  teamApi,
  type TeamMember,
} from '@vanward/shared';
import { z } from 'zod';
import { SaveSheet, TextField, useZodForm } from '../../../../components/forms';
import { ROLE_WORDS } from '../../../../helpers/words/roles';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import RoleField from '../RoleField';
import { useStandDown } from './useStandDown';

interface RoleSheetProps {
  member: TeamMember;
  onClose: () => void;
}

const schema = z.object({ name: memberNameSchema, role: roleSchema });

export default function RoleSheet({ member, onClose }: RoleSheetProps) {
  const { id, name, role } = member;
  const [update] = useApiMutation(teamApi.update, teamApi.list);
  const standDown = useStandDown(member);
  const { control, ...saving } = useZodForm(
    schema,
    { name, role },
    async (values, changes) => {
      const stopsDriving =
        role === 'driver' && (changes.role ?? role) !== 'driver';
      const title = `Make ${name} ${ROLE_WORDS[values.role].asOne}?`;
      if (
        stopsDriving &&
        !(await standDown(
          title,
          'They will no longer have a route.',
          'Change role'
        ))
      )
        return;
      await update({ params: { id }, body: changes });
      onClose();
    }
  );
  return (
    <SaveSheet title="Name and role" saving={saving} onClose={onClose}>
      <TextField control={control} name="name" label="Name" />
      <RoleField control={control} name="role" />
    </SaveSheet>
  );
}
