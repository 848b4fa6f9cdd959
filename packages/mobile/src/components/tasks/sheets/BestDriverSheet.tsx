// Ranks the drivers by what a task would add to their day, and puts it at its best place.
import { optimiseApi, type DriverOffer } from '@vanward/shared';
import Users from 'lucide-react-native/icons/users';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { selectBoard } from '../../../store/board/boardSlice';
import { orderOf } from '../../../store/board/changes';
import { useAppSelector } from '../../../store/hooks';
import { selectMembersById } from '../../../store/live/liveSelectors';
import {
  AppText,
  Avatar,
  Badge,
  Card,
  EmptyState,
  ErrorState,
  FormSheet,
  ListRow,
  LoadingState,
} from '../../ui';
import { describePrice } from '../priceWords';
import type { TaskSheetProps } from '../taskActions';
import { forTasks } from '../taskWords';
import { useBoardChanges } from '../useBoardChanges';
import { useDriverFacts } from '../useDriverFacts';

export default function BestDriverSheet({ tasks, onClose }: TaskSheetProps) {
  const [{ id, date, driverId: holderId }] = tasks;
  const factsOf = useDriverFacts(date);
  const { move } = useBoardChanges();
  const members = useAppSelector(selectMembersById);
  const board = useAppSelector(selectBoard);
  const { data, error, fetching, refetch } = useApiQuery(
    optimiseApi.bestDriver,
    { params: { id } }
  );

  const renderOffer = (offer: DriverOffer, rank: number) => {
    const { driverId, beforeTaskId, obstacle } = offer;
    const driver = members[driverId];
    const price = describePrice(offer, orderOf(board, { driverId, date }), [
      id,
    ]);
    const handlePress = () => {
      onClose();
      void move(tasks, { driverId, beforeTaskId });
    };
    return (
      driver && (
        <ListRow
          key={driverId}
          leading={<Avatar member={driver} size={32} />}
          title={driver.name}
          detail={factsOf(
            driver,
            price,
            driverId === holderId && 'Has it now',
            obstacle
          )}
          trailing={null}
          aside={
            obstacle ? (
              <Badge label="Poor fit" tone="progress" />
            ) : (
              rank === 0 && <Badge label="Best" tone="success" />
            )
          }
          onPress={handlePress}
        />
      )
    );
  };

  const renderOffers = () => {
    if (fetching) return <LoadingState label="Comparing routes" />;
    if (error || !data)
      return (
        <ErrorState
          title="The drivers could not be compared"
          error={error}
          onRetry={refetch}
        />
      );
    if (data.offers.length === 0)
      return (
        <EmptyState
          icon={Users}
          title="No drivers yet"
          message="Invite one from Team."
        />
      );
    return (
      <>
        <AppText variant="detail" tone="neutral">
          {data.estimated
            ? 'By the driving that it would add. These times are straight-line estimates.'
            : 'By the driving that it would add.'}
        </AppText>
        <Card rows>{data.offers.map(renderOffer)}</Card>
      </>
    );
  };

  return (
    <FormSheet title="Best driver" subtitle={forTasks(tasks)} onClose={onClose}>
      {renderOffers()}
    </FormSheet>
  );
}
