// What Optimise saved, with the way back and any order that trades distance for punctuality or for a load that fits.
import { t, type Optimisation, type RouteStep } from '@vanward/shared';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { describeBrokenLimits } from '../../../../components/tasks/priceWords';
import { useBoardChanges } from '../../../../components/tasks/useBoardChanges';
import { AppText, Banner, Button } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { selectBoard } from '../../../../store/board/boardSlice';
import type { Undoable } from '../../../../store/board/boardThunks';
import { useAppSelector } from '../../../../store/hooks';
import { selectMembersById } from '../../../../store/live/liveSelectors';
import BoardCard from './BoardCard';
import {
  describeAlternative,
  describeLength,
  describeOutcome,
  describeSaving,
} from './optimiseWords';

interface OptimiseCardProps {
  result: Undoable<Optimisation>;
  onClose: () => void;
}

const asSentences = (lines: string[]) =>
  lines.map(line => `${line}.`).join(' ');

export default function OptimiseCard({ result, onClose }: OptimiseCardProps) {
  const { route, alreadyBest, alternative, offRoadTaskIds, estimated } = result;
  const firm = useOrganisation();
  const unit = firm.distanceUnit;
  const broken = describeBrokenLimits(result.brokenLimits, firm);
  const brokenByAlternative = describeBrokenLimits(
    alternative?.brokenLimits ?? [],
    firm
  ).filter(words => !broken.includes(words));
  const offer = alternative && describeAlternative(result, alternative, unit);
  const { change, undo } = useBoardChanges();
  const board = useAppSelector(selectBoard);
  const driver = useAppSelector(selectMembersById)[route.driverId];
  const reorder = (steps: RouteStep[], summary: string) =>
    change(
      { orders: [{ driverId: route.driverId, date: route.date, steps }] },
      summary
    );
  const handleUndo = () => {
    onClose();
    return undo(result.undoId);
  };

  return (
    <BoardCard
      label={t('Optimise result')}
      closeLabel={t('Close optimise result')}
      title={describeOutcome(result)}
      detail={driver?.name}
      takesFocus={!!alternative}
      onClose={onClose}
    >
      {!alreadyBest && (
        <Banner tone="success" message={describeSaving(result, unit)} />
      )}
      <AppText variant="detail" tone="neutral">
        {describeLength(result, unit)}
        {estimated &&
          ` ${t('These are straight-line estimates, as no map area covers the stops.')}`}
      </AppText>
      {broken.length > 0 && (
        <Banner
          tone="trouble"
          message={t('The route is still past a limit')}
          detail={asSentences(broken)}
        />
      )}
      {alternative && offer && (
        <Banner
          message={offer.price}
          detail={asSentences([offer.reason, ...brokenByAlternative])}
          action={{
            label: t('Use it', { context: 'order of stops' }),
            onPress: () => reorder(alternative.steps, offer.summary),
          }}
        />
      )}
      {offRoadTaskIds.length > 0 && (
        <Banner
          tone="progress"
          message={t('No road reaches {tasks}', {
            tasks: offRoadTaskIds
              .map(id => t('“{task}”', { task: board.tasks[id]?.title ?? '' }))
              .join(', '),
          })}
          detail={t('Counted as a straight line. Check the pin.')}
        />
      )}
      {!alreadyBest && (
        <Button
          variant="secondary"
          icon={Undo2}
          label={t('Undo')}
          onPress={handleUndo}
        />
      )}
    </BoardCard>
  );
}
