// Who is signed in on this device, and for which firm.
import { t } from '@vanward/shared';
import UserRound from 'lucide-react-native/icons/user-round';
import { Banner, Card, ListRow } from '../../components/ui';
import { useAccount } from '../../hooks/useMembership';
import { breakable } from '../../helpers/words/breakable';

interface SignedInCardProps {
  warning?: string | null;
}

export default function SignedInCard({ warning }: SignedInCardProps) {
  const { email, organisation } = useAccount();
  return (
    <>
      <Card rows>
        <ListRow
          icon={UserRound}
          title={breakable(email)}
          detail={
            organisation
              ? t('Signed in to {organisation}', {
                  organisation: organisation.name,
                })
              : t('Signed in')
          }
        />
      </Card>
      {!!warning && (
        <Banner
          tone="progress"
          message={warning}
          detail={t(
            'Unsent work stays on this device, and is sent when this account next signs in here.'
          )}
        />
      )}
    </>
  );
}
