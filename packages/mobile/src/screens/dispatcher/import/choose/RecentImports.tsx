// The latest imports, each with what it did and its Undo.
import { formatDateTime, importApi, t } from '@vanward/shared';
import ScreenSection from '../../../../components/layout/ScreenSection';
import {
  Badge,
  Button,
  Card,
  ListRow,
  UnloadedRow,
} from '../../../../components/ui';
import { useApiQuery } from '../../../../hooks/server/useApiQuery';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useToday } from '../../../../hooks/useNow';
import { daysWords } from '../importWords';
import { useUndoImport } from '../session/useUndoImport';

export default function RecentImports() {
  const today = useToday();
  const { timezone } = useOrganisation();
  const undo = useUndoImport();
  const { data, error, refetch } = useApiQuery(importApi.list, {});
  const unloaded = !data && !!error;
  if (!unloaded && !data?.imports.length) return null;
  return (
    <ScreenSection
      title={t('Recent imports')}
      note={t(
        'An import can be undone until one of its tasks is planned, edited or started.'
      )}
    >
      <Card rows>
        {unloaded && (
          <UnloadedRow
            title={t('The imports could not be loaded')}
            onRetry={refetch}
          />
        )}
        {data?.imports.map(summary => {
          const name = summary.name ?? t('Sent through the API');
          const imported = t('Imported {dateAndTime}', {
            dateAndTime: formatDateTime(summary.savedAt, timezone),
          });
          return (
            <ListRow
              key={summary.id}
              title={name}
              titleLines={1}
              detail={`${imported}\n${daysWords(summary.days, today)}`}
              aside={
                summary.undone ? (
                  <Badge label={t('Undone')} tone="neutral" />
                ) : (
                  <Button
                    variant="secondary"
                    label={t('Undo')}
                    aria-label={t('Undo {name}', { name })}
                    onPress={() => undo(summary)}
                  />
                )
              }
            />
          );
        })}
      </Card>
    </ScreenSection>
  );
}
