// One stop's parcels, to tick off as they go aboard.
import { describeItem, t } from '@vanward/shared';
import Diff from 'lucide-react-native/icons/diff';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  CheckRow,
  Counter,
  IconButton,
  ListRow,
} from '../../../components/ui';
import { isEqual } from '../../../helpers/differences';
import { parcelsTicked, selectEntered } from '../../../store/door/doorSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { space, TARGET } from '../../../theme/tokens';
import type { Stop } from '../parts/useMyDay';
import StopNumber from '../today/stops/StopNumber';
import { linesOf, type Line } from './trips';

export default memo(function StopParcels(stop: Stop) {
  const { task } = stop;
  const dispatch = useAppDispatch();
  const lines = useAppSelector(
    state => linesOf(task, selectEntered(state)),
    isEqual
  );

  function renderLine(line: Line) {
    const { id, name, quantity, aboard, barcode } = line;
    const tick = (count: number) =>
      dispatch(parcelsTicked([{ task, id, quantity: count }]));
    const partly = aboard > 0 && aboard < quantity;
    return (
      <View key={id}>
        <View style={styles.line}>
          <View style={styles.margin}>
            {quantity > 1 && !partly && (
              <IconButton
                variant="plain"
                icon={Diff}
                label={t('Only some are aboard: {item}', { item: name })}
                onPress={() => tick(quantity - 1)}
              />
            )}
          </View>
          <CheckRow
            label={describeItem(line)}
            detail={barcode}
            value={partly ? 'mixed' : aboard > 0}
            onChange={ticked => tick(ticked ? quantity : 0)}
            style={styles.check}
          />
        </View>
        {partly && (
          <ListRow
            title={t('Aboard')}
            tone="progress"
            aside={
              <Counter
                name={name}
                min={1}
                max={quantity}
                value={aboard}
                onChange={tick}
              />
            }
            style={styles.count}
          />
        )}
      </View>
    );
  }

  return (
    <Card
      rows
      role="group"
      aria-label={t('Stop {number}: {task}', {
        number: stop.number,
        task: task.title,
      })}
    >
      <ListRow
        leading={<StopNumber stop={stop} />}
        title={task.title}
        detail={task.reference ?? task.address}
      />
      {lines.map(renderLine)}
    </Card>
  );
});

const MARGIN = TARGET + space.s;

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  margin: { width: MARGIN, alignItems: 'flex-end' },
  check: { flex: 1, paddingLeft: space.xs },
  count: { paddingTop: 0, paddingLeft: MARGIN + space.xs },
});
