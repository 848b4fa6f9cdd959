// The choice of days and of driver.
import {
  analyticsApi,
  hasJoined,
  t,
  type AnalyticsFilter,
  type Member,
} from '@vanward/shared';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { Avatar, SelectBox, type Option } from '../../../../components/ui';
import { useToday } from '../../../../hooks/useNow';
import { useWide } from '../../../../hooks/useWide';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectDrivers,
  selectMembersById,
} from '../../../../store/live/liveSelectors';
import { usePanelWidth, useTextScale } from '../../../../theme/textScale';
import { space } from '../../../../theme/tokens';
import { useFreshQuery } from '../useFreshQuery';
import { presetRanges } from './ranges';

interface FilterControlsProps {
  filter: AnalyticsFilter;
  onChange: (change: Partial<AnalyticsFilter>) => void;
  onOtherDays: () => void;
}

/** Like a preset's option, but with the index of none. */
const otherDays = () => ({ value: -1, label: t('Other days…') });

function describeFormer({ active, role }: Member) {
  if (!active) return t('No longer on the team');
  return role === 'driver' ? undefined : t('No longer a driver');
}

function useDriverOptions(
  query: AnalyticsFilter
): Option<string | undefined>[] {
  const visitorIds = useFreshQuery(analyticsApi.totals, { query }).data
    ?.driverIds;
  const drivers = useAppSelector(selectDrivers);
  const former = Object.values(useAppSelector(selectMembersById)).filter(
    member =>
      member.role === 'driver'
        ? !member.active && hasJoined(member)
        : visitorIds?.includes(member.id)
  );

  return [
    {
      value: undefined,
      label: t('All drivers', { context: 'in a narrow filter' }),
      icon: Users,
    },
    ...[...drivers, ...former].map(driver => ({
      value: driver.id,
      label: driver.name,
      detail: describeFormer(driver),
      leading: <Avatar member={driver} size={24} />,
    })),
  ];
}

export default function FilterControls({
  filter,
  onChange,
  onOtherDays,
}: FilterControlsProps) {
  const presets = presetRanges(useToday());
  const driverOptions = useDriverOptions(filter);
  const wide = useWide();
  const scale = useTextScale();
  const deskWidth = usePanelWidth(200);
  const sized = (least: number) =>
    wide
      ? { width: deskWidth }
      : { flexGrow: 1, flexShrink: 1, flexBasis: least * scale };
  const current = presets.findIndex(
    ({ range }) => range.from === filter.from && range.to === filter.to
  );
  const rangeOptions = [
    ...presets.map(({ label }, value) => ({ value, label })),
    otherDays(),
  ];

  function handlePreset(index: number) {
    const preset = presets[index];
    if (preset) onChange(preset.range);
    else onOtherDays();
  }

  return (
    <View style={styles.controls}>
      <View style={sized(163)}>
        <SelectBox
          quiet
          label={t('Days')}
          options={rangeOptions.map(option => ({
            ...option,
            icon: CalendarRange,
          }))}
          value={current}
          onChange={handlePreset}
        />
      </View>
      <View style={sized(147)}>
        <SelectBox
          quiet
          label={t('Driver')}
          options={driverOptions}
          value={filter.driverId}
          onChange={driverId => onChange({ driverId })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
