// Ranks the drivers by what a task would add to their day, and puts it at its best place.
import {
  MESSAGES,
  optimiseApi,
  routeOn,
  t,
  tasksNamedIn,
  type DriverOffer,
} from '@vanward/shared';
import Users from 'lucide-react-native/icons/users';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useOrganisation } from '../../../hooks/useMembership';
import { selectBoard } from '../../../store/board/boardSlice';
import { orderOf } from '../../../store/board/changes';
import { useAppSelector } from '../../../store/hooks';
import { selectMembersById } from '../../../store/live/liveSelectors';
import {
  AppText,
  Avatar,
  Badge,
  Banner,
  Card,
  EmptyState,
  ErrorState,
  FormSheet,
  ListRow,
  LoadingState,
  useToast,
} from '../../ui';
import { describeBrokenLimits, describePrice } from '../priceWords';
import type { TaskSheetProps } from '../taskActions';
import { forTasks, shortTitle } from '../taskWords';
import { useBoardChanges } from '../useBoardChanges';
import { useDriverFacts } from '../useDriverFacts';

export default function BestDriverSheet({ tasks, onClose }: TaskSheetProps) {
  const [{ id, date, driverId: holderId }] = tasks;
  const factsOf = useDriverFacts(date);
  const firm = useOrganisation();
  const toast = useToast();
  const { change } = useBoardChanges();
  const members = useAppSelector(selectMembersById);
  const board = useAppSelector(selectBoard);
  const { data, error, fetching, refetch } = useApiQuery(
    optimiseApi.bestDriver,
    { params: { id } }
  );

  /** An offer gives its route a whole order, so one for a route that has changed is asked for again. */
  const take = (offer: DriverOffer, name: string) => {
    const { driverId } = offer;
    const { version } = routeOn(board, { driverId, date });
    if (offer.change.routes?.some(route => route.version !== version)) {
      toast({ message: MESSAGES.routeChanged(), tone: 'trouble' });
      return refetch();
    }
    onClose();
    const title = shortTitle(tasks[0]);
    void change(
      offer.change,
      driverId === holderId
        ? t('Moved “{task}”', { task: title })
        : t('Assigned “{task}” to {driver}', { task: title, driver: name })
    );
  };

  const renderOffer = (offer: DriverOffer, rank: number) => {
    const { driverId, obstacle, obstacleCode, brokenLimits } = offer;
    const driver = members[driverId];
    const movedIds = tasksNamedIn(offer.change).map(task => task.id);
    const price = describePrice(
      offer,
      orderOf(board, { driverId, date }),
      movedIds
    );
    const isOff = obstacleCode === 'day_off';
    const problems = isOff
      ? []
      : new Set([obstacle, ...describeBrokenLimits(brokenLimits, firm)]);
    return (
      driver && (
        <ListRow
          key={driverId}
          leading={<Avatar member={driver} size={32} />}
          title={driver.name}
          detail={factsOf(
            driver,
            price,
            driverId === holderId &&
              t('Has it now', { context: 'the driver has the task' }),
            ...problems
          )}
          trailing={null}
          aside={
            obstacle ? (
              <Badge label={t('Poor fit')} tone="progress" />
            ) : (
              rank === 0 && (
                <Badge
                  label={t('Best', { context: 'driver' })}
                  tone="success"
                />
              )
            )
          }
          onPress={() => take(offer, driver.name)}
        />
      )
    );
  };

  const renderOffers = () => {
    if (fetching) return <LoadingState label={t('Comparing routes')} />;
    if (error || !data)
      return (
        <ErrorState
          title={t('The drivers could not be compared')}
          error={error}
          onRetry={refetch}
        />
      );
    if (data.offers.length === 0)
      return (
        <EmptyState
          icon={Users}
          title={t('No drivers yet')}
          message={t('Invite one from Team.')}
        />
      );
    return (
      <>
        {data.nobody && <Banner tone="progress" message={data.nobody.reason} />}
        <AppText variant="detail" tone="neutral">
          {data.offers[0]!.arrivals.length > 1 &&
            `${t('The pickup and its drop go together.')} `}
          {data.estimated
            ? t(
                'By the driving that it would add. These times are straight-line estimates.'
              )
            : t('By the driving that it would add.')}
        </AppText>
        <Card rows>{data.offers.map(renderOffer)}</Card>
      </>
    );
  };

  return (
    <FormSheet
      title={t('Best driver')}
      subtitle={forTasks(tasks)}
      onClose={onClose}
    >
      {renderOffers()}
    </FormSheet>
  );
}
