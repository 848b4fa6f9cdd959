// Who is signed in on this device, and for which firm.
import UserRound from 'lucide-react-native/icons/user-round';
import { Banner, Card, IconTile, ListRow } from '../../components/ui';
import { useAccount } from '../../hooks/useMembership';

interface SignedInCardProps {
  warning?: string | null;
}

export default function SignedInCard({ warning }: SignedInCardProps) {
  const { email, organisation } = useAccount();
  return (
    <>
      <Card rows>
        <ListRow
          leading={<IconTile icon={UserRound} />}
          title={email}
          detail={
            organisation ? `Signed in to ${organisation.name}` : 'Signed in'
          }
        />
      </Card>
      {!!warning && <Banner tone="progress" message={warning} />}
    </>
  );
}
