// One driver's share of the plan, above what they had.
import { t, type PlannedRoute } from '@vanward/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { describeBrokenLimits } from '../../../../components/tasks/priceWords';
import {
  AppIcon,
  AppText,
  Avatar,
  Badge,
  PressArea,
  SplitLine,
} from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import { selectMembersById } from '../../../../store/live/liveSelectors';
import { GUTTER, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import {
  describePeakLoad,
  describeReloads,
  describeSpan,
  describeTotals,
} from './planWords';

interface PlannedRouteRowProps {
  route: PlannedRoute;
  open: boolean;
  onPress: () => void;
}

export default function PlannedRouteRow({
  route,
  open,
  onPress,
}: PlannedRouteRowProps) {
  const { colours } = useTheme();
  const firm = useOrganisation();
  const { distanceUnit, timezone } = firm;
  const driver = useAppSelector(
    state => selectMembersById(state)[route.driverId]
  );
  if (!driver) return null;
  const before = describeTotals(route.before, distanceUnit);
  const after = describeTotals(route.after, distanceUnit);
  const cargo = [describePeakLoad(route, firm), describeReloads(route)]
    .filter(Boolean)
    .join(' · ');
  return (
    <PressArea
      aria-expanded={open}
      fill="transparent"
      onPress={onPress}
      style={[styles.row, { borderColor: colours.divider }]}
    >
      <Avatar member={driver} size={32} />
      <View style={styles.words}>
        <SplitLine>
          <AppText variant="row" weight={600}>
            {driver.name}
          </AppText>
          {route.off ? (
            <Badge label={t('Day off')} />
          ) : (
            <AppText variant="detail" tone="neutral" tabular>
              {describeSpan(route, timezone)}
            </AppText>
          )}
        </SplitLine>
        <AppText
          variant="detail"
          tone={route.after.lateCount > 0 ? 'trouble' : undefined}
        >
          {after}
        </AppText>
        {!!cargo && <AppText variant="detail">{cargo}</AppText>}
        {describeBrokenLimits(route.brokenLimits, firm).map(words => (
          <AppText key={words} variant="detail" tone="trouble">
            {words}
          </AppText>
        ))}
        {route.before.stopCount > 0 && before !== after && (
          <AppText variant="detail" tone="neutral">
            {t('Was {figures}', {
              figures: before,
              context: 'a route before the plan',
            })}
          </AppText>
        )}
      </View>
      <AppIcon
        icon={open ? ChevronDown : ChevronRight}
        size={18}
        colour={colours.icon}
      />
    </PressArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: 10,
    paddingHorizontal: GUTTER,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});
