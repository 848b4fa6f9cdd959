// The stops that are left out for one cause, with the press that puts them in.
import type { LeftOutCause, LeftOutGroup } from '@vanward/shared';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageX from 'lucide-react-native/icons/package-x';
import RouteOff from 'lucide-react-native/icons/route-off';
import Weight from 'lucide-react-native/icons/weight';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';
import {
  AppIcon,
  AppText,
  Button,
  IconTile,
  PressArea,
  type IconShape,
} from '../../../../components/ui';
import { GUTTER, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import AdjustmentList from './AdjustmentList';
import { describeGroupSize, remedyLabel } from './remedyWords';

interface LeftOutGroupRowProps {
  group: LeftOutGroup;
  open: boolean;
  onPress: () => void;
  onRemedy: () => unknown;
}

const ICON_SIZE = 32;

const ICONS: Record<LeftOutCause, IconShape> = {
  too_heavy: Weight,
  no_hours: Hourglass,
  day_too_long: Hourglass,
  window: Clock,
  not_ready: PackageX,
  client_closed: DoorClosed,
  skills: Wrench,
  day_off: CalendarOff,
  no_goods: PackageX,
  route_full: RouteOff,
  no_road: RouteOff,
};

export default function LeftOutGroupRow({
  group,
  open,
  onPress,
  onRemedy,
}: LeftOutGroupRowProps) {
  const { colours } = useTheme();
  const { cause, title, remedy } = group;
  return (
    <View style={[styles.group, { borderColor: colours.divider }]}>
      <PressArea
        aria-expanded={open}
        fill="transparent"
        onPress={onPress}
        style={styles.heading}
      >
        <IconTile icon={ICONS[cause]} tone="progress" size={ICON_SIZE} />
        <View style={styles.words}>
          <AppText variant="row" weight={600}>
            {title}
          </AppText>
          <AppText variant="detail" tone="neutral">
            {describeGroupSize(group)}
          </AppText>
        </View>
        <AppIcon
          icon={open ? ChevronDown : ChevronRight}
          size={18}
          colour={colours.icon}
        />
      </PressArea>
      {remedy && (
        <View style={styles.remedy}>
          <AdjustmentList adjustments={remedy.adjustments} />
          <Button
            variant="secondary"
            label={remedyLabel(remedy.adjustments)}
            onPress={onRemedy}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderBottomWidth: StyleSheet.hairlineWidth },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: 10,
    paddingHorizontal: GUTTER,
  },
  words: { flex: 1 },
  remedy: {
    gap: space.s,
    paddingLeft: GUTTER + ICON_SIZE + space.m,
    paddingRight: GUTTER,
    paddingBottom: space.m,
  },
});
