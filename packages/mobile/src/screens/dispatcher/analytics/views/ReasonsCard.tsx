// Why visits failed, the commonest reason first.
import {
  breakdownApi,
  describeFailReason,
  formatCount,
  t,
} from '@vanward/shared';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { useState } from 'react';
import { Button } from '../../../../components/ui';
import type { ViewProps } from '../openTasks';
import FiguresLoader from '../parts/FiguresLoader';
import BarList, { partOf } from '../parts/BarList';
import FigureCard from '../parts/FigureCard';

const FIRST_SHOWN = 5;

export default function ReasonsCard({
  filter,
  failed,
  onOpen,
}: ViewProps & { failed: number }) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <FigureCard
      label={t('Why tasks failed')}
      icon={MessageSquareWarning}
      value={formatCount(failed)}
      detail={t('Failed tasks, by the reason given')}
      onPress={() => onOpen({ only: 'failed' })}
    >
      <FiguresLoader endpoint={breakdownApi.failures} input={{ query: filter }}>
        {({ reasons }) => (
          <>
            <BarList
              bars={reasons.slice(0, shown).map(({ reason, visits }) => ({
                label: describeFailReason(reason),
                ...partOf(visits, failed),
                onPress: () => onOpen({ only: 'failed', reason }),
              }))}
            />
            {reasons.length > shown && (
              <Button
                variant="plain"
                label={t('Show more reasons')}
                onPress={() => setShown(Infinity)}
              />
            )}
          </>
        )}
      </FiguresLoader>
    </FigureCard>
  );
}
