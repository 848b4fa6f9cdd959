// The way to Load the van, with how far loading has got.
import { t, totalQuantity } from '@vanward/shared';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { Card, IconTile, ListRow } from '../../../components/ui';
import type { Day } from '../parts/useMyDay';
import type { tally } from './trips';
import { useLoading } from './useLoading';

interface LoadVanCardProps {
  day: Day;
}

function describe({ missing, isReported }: ReturnType<typeof tally>) {
  const count = totalQuantity(missing);
  if (count === 0)
    return isReported
      ? ({ tone: 'success', detail: t('Everything is aboard') } as const)
      : ({
          tone: 'info',
          detail: t('Everything is ticked. Finish to tell dispatch.'),
        } as const);
  return isReported
    ? {
        tone: 'progress' as const,
        detail: t(
          '{count, plural, one {# item is missing} other {# items are missing}}',
          { count }
        ),
      }
    : {
        tone: 'info' as const,
        detail: t(
          '{count, plural, one {# item to load} other {# items to load}}',
          { count }
        ),
      };
}

export default function LoadVanCard({ day }: LoadVanCardProps) {
  const loading = useLoading(day);
  if (!loading) return null;

  const { tone, detail } = describe(loading.progress);
  return (
    <Card rows>
      <ListRow
        leading={<IconTile icon={PackageCheck} tone={tone} />}
        title={t('Load the van')}
        detail={detail}
        onPress={loading.open}
      />
    </Card>
  );
}
