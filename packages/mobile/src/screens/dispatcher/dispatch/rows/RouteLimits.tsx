// A route's load against its limits, and the limits that it breaks.
import { describeLimit, driverOn, type Member } from '@vanward/shared';
import Package from 'lucide-react-native/icons/package';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { describeLoad } from '../../../../components/tasks/loadWords';
import { AppIcon, AppText } from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import { space } from '../../../../theme/tokens';
import type { Group } from '../day/buildDay';
import { isOverload, limitLines } from '../day/limitLines';

interface RouteLimitsProps {
  group: Group;
  driver: Member;
  date: string;
}

export default function RouteLimits({ group, driver, date }: RouteLimitsProps) {
  const units = useOrganisation();
  return limitLines(group).map(line => {
    const isBroken = 'code' in line || group.brokenLimits.some(isOverload);
    const tone = isBroken ? 'trouble' : 'neutral';
    const text =
      'code' in line
        ? describeLimit(line, units)
        : describeLoad(line, driverOn(driver, date), units);
    return (
      <View key={text} style={styles.line}>
        <AppIcon
          icon={isBroken ? TriangleAlert : Package}
          tone={tone}
          size={14}
        />
        <AppText
          variant="detail"
          tone={tone}
          weight={isBroken ? 600 : 400}
          numberOfLines={1}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  // The icon is centred below the driver's mark, and the text begins where their name does.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 21,
    paddingLeft: 25,
    top: -space.xs,
  },
  text: { flex: 1 },
});
