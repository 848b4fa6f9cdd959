// Drivers side by side: every figure in a table on a desk, and one at a time as bars on a phone.
import { t, type DriverFigures } from '@vanward/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ScreenSection from '../../../../components/layout/ScreenSection';
import {
  AppText,
  Avatar,
  Card,
  DataTable,
  PressArea,
  SelectBox,
  type TableSort,
} from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import { selectMembersById } from '../../../../store/live/liveSelectors';
import { useRoomFor } from '../../../../theme/textScale';
import { radius, space, TARGET } from '../../../../theme/tokens';
import type { OpenTasks } from '../openTasks';
import BarList from '../parts/BarList';
import {
  completedMeasure,
  driverMeasures,
  type DriverMeasure,
} from './driverMeasures';

interface DriverComparisonProps {
  /** By name. */
  drivers: readonly DriverFigures[];
  onOpen: OpenTasks;
}

const TABLE_FROM = 1200;

/** Drivers without the figure come last either way. */
function inOrder(
  drivers: readonly DriverFigures[],
  measure: DriverMeasure | undefined,
  { direction }: TableSort
) {
  const way = direction === 'ascending' ? 1 : -1;
  return drivers
    .map((driver, index) => ({
      driver,
      value: measure ? measure.of(driver) : index,
    }))
    .sort(
      (a, b) =>
        Number(a.value === null) - Number(b.value === null) ||
        way * (Number(a.value) - Number(b.value))
    )
    .map(({ driver }) => driver);
}

export default function DriverComparison({
  drivers,
  onOpen,
}: DriverComparisonProps) {
  const roomy = useRoomFor(TABLE_FROM);
  const members = useAppSelector(selectMembersById);
  const [sort, setSort] = useState<TableSort>({
    key: completedMeasure().key,
    direction: 'descending',
  });
  const measures = driverMeasures(useOrganisation().distanceUnit).filter(
    ({ of }) => drivers.some(driver => of(driver) !== null)
  );
  const sorted = measures.find(({ key }) => key === sort.key);

  function renderAvatar({ driverId }: DriverFigures) {
    const member = members[driverId];
    return member && <Avatar member={member} size={28} />;
  }

  const renderName = (driver: DriverFigures) => (
    <View style={styles.driver}>
      {renderAvatar(driver)}
      <AppText variant="row" numberOfLines={2} style={styles.name}>
        {driver.name}
      </AppText>
    </View>
  );

  const columnOf = ({ key, title, only, of, format }: DriverMeasure) => ({
    key,
    title,
    numeric: true,
    sortable: true,
    render: (driver: DriverFigures) =>
      of(driver) === null ? (
        format(null)
      ) : (
        <PressArea
          onPress={() => onOpen({ driverId: driver.driverId, only })}
          style={styles.figure}
        >
          <AppText tabular tone="info" style={styles.value}>
            {format(of(driver))}
          </AppText>
        </PressArea>
      ),
  });

  function renderBars(measure: DriverMeasure) {
    const { key, only, of, format } = measure;
    return (
      <>
        <SelectBox
          quiet
          label={t('Compare by')}
          options={measures.map(({ key, title }) => ({
            value: key,
            label: title,
          }))}
          value={key}
          onChange={key => setSort({ key, direction: 'descending' })}
        />
        <Card>
          <BarList
            bars={inOrder(drivers, measure, sort).map(driver => ({
              label: driver.name,
              leading: renderAvatar(driver),
              length: Math.abs(of(driver) ?? 0),
              value: format(of(driver)),
              onPress: () => onOpen({ driverId: driver.driverId, only }),
            }))}
          />
        </Card>
      </>
    );
  }

  return (
    <ScreenSection
      title={t('Drivers side by side')}
      note={t(
        'Ratings and times are averages. Stops a day counts only the days on which the driver made a visit.'
      )}
    >
      {roomy ? (
        <DataTable
          label={t('Drivers')}
          columns={[
            {
              key: 'name',
              title: t('Driver'),
              flex: 1.8,
              sortable: true,
              render: renderName,
            },
            ...measures.map(columnOf),
          ]}
          rows={inOrder(drivers, sorted, sort)}
          rowKey={driver => driver.driverId}
          sort={sort}
          onSort={setSort}
          onRowPress={({ driverId }) => onOpen({ driverId })}
        />
      ) : (
        renderBars(sorted ?? completedMeasure())
      )}
    </ScreenSection>
  );
}

const styles = StyleSheet.create({
  driver: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  name: { flex: 1 },
  value: { textAlign: 'right' },
  figure: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: TARGET,
    minHeight: TARGET,
    marginVertical: -space.xs,
    marginHorizontal: -space.s,
    paddingHorizontal: space.s,
    borderRadius: radius.small,
  },
});
