// What a reload takes aboard, stop by stop.
import { formatLoad, type ListedReload } from '@vanward/shared';
import { View } from 'react-native';
import { ListRow } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import type { Stop } from '../../parts/useMyDay';
import StopNumber from '../stops/StopNumber';

interface GoodsListProps {
  reload: ListedReload;
  /** All of the day's. */
  stops: Stop[];
}

export default function GoodsList({ reload, stops }: GoodsListProps) {
  const units = useOrganisation();
  const loaded = new Set(reload.toLoad);
  return (
    <View>
      {stops
        .filter(({ task }) => loaded.has(task))
        .map(stop => (
          <ListRow
            key={stop.task.id}
            flush
            leading={<StopNumber stop={stop} />}
            title={stop.task.title}
            detail={stop.task.reference}
            value={formatLoad(stop.task, units)}
          />
        ))}
    </View>
  );
}
