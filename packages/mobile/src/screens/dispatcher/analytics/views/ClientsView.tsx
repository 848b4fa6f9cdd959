// The clients who take the most time.
import {
  breakdownApi,
  formatDuration,
  t,
  type ClientFigures,
} from '@vanward/shared';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { AppText, Card } from '../../../../components/ui';
import { useWide } from '../../../../hooks/useWide';
import { formatVisits } from '../figureWords';
import type { ViewProps } from '../openTasks';
import FiguresLoader from '../parts/FiguresLoader';
import BarList from '../parts/BarList';

export default function ClientsView({ filter, onOpen }: ViewProps) {
  const wide = useWide();

  function barOf({
    clientId,
    name,
    visits,
    driveSeconds,
    doorSeconds,
  }: ClientFigures) {
    const seconds = (driveSeconds ?? 0) + (doorSeconds ?? 0);
    return {
      label: name,
      length: seconds,
      value: formatDuration(seconds),
      detail: [
        [
          formatVisits(visits),
          visits > 1 &&
            t('{duration} each', {
              duration: formatDuration(seconds / visits),
              context: 'visit',
            }),
        ],
        [
          driveSeconds &&
            t('Driving {duration}', { duration: formatDuration(driveSeconds) }),
          doorSeconds &&
            t('At the door {duration}', {
              duration: formatDuration(doorSeconds),
            }),
        ],
      ]
        .map(facts => facts.filter(Boolean).join(' · '))
        .join(wide ? ' · ' : '\n'),
      onPress: () => onOpen(clientId ? { clientId } : { clientName: name }),
    };
  }

  return (
    <ScreenSection
      title={t('Clients who take the most time')}
      note={t(
        'A client’s time is the drives to them, failed visits included, and the work at their door.'
      )}
    >
      <FiguresLoader endpoint={breakdownApi.clients} input={{ query: filter }}>
        {({ clients }) => (
          <Card>
            {clients.length > 0 ? (
              <BarList bars={clients.map(barOf)} />
            ) : (
              <AppText tone="neutral">
                {t('No visit to a client has been timed on these days.')}
              </AppText>
            )}
          </Card>
        )}
      </FiguresLoader>
    </ScreenSection>
  );
}
