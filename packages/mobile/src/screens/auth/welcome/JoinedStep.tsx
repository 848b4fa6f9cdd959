// Names the firm and the inviter, before someone starts work for them.
import { accountApi } from '@vanward/shared';
import Building2 from 'lucide-react-native/icons/building-2';
import { Button, Card, IconTile, ListRow } from '../../../components/ui';
import { ROLE_WORDS } from '../../../helpers/words/roles';
import { useAccountExits } from '../../../hooks/useAccountExits';
import { useAccountMutation } from '../../../hooks/server/useAccountMutation';
import { useAttempt } from '../../../hooks/useAttempt';
import { useMember, useOrganisation } from '../../../hooks/useMembership';
import AuthFrame from '../AuthFrame';

interface JoinedStepProps {
  inviterName: string;
}

export default function JoinedStep({ inviterName }: JoinedStepProps) {
  const { name } = useOrganisation();
  const role = ROLE_WORDS[useMember().role];
  const attempt = useAttempt();
  const [update, updating] = useAccountMutation(accountApi.update);
  const { leave } = useAccountExits();
  return (
    <AuthFrame
      title={`Welcome to ${name}`}
      intro={`${inviterName} invited you to join as ${role.asOne}.`}
    >
      <Card rows>
        <ListRow
          leading={<IconTile icon={Building2} />}
          title={role.label}
          detail={role.duties}
        />
      </Card>
      <Button
        large
        label="Continue"
        busy={updating}
        onPress={() => attempt(() => update({ body: { welcomeFrom: null } }))}
      />
      <Button variant="plain" label="Not my firm" onPress={leave} />
    </AuthFrame>
  );
}
