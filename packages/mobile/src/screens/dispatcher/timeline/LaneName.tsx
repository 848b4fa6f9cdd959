// Whose row it is, with their load or when they finish. A phone has room only for their initials.
import { t } from '@vanward/shared';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, PressArea } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { space, TIGHT_GROWTH } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { useDropHighlight } from '../../../components/tasks/dragging/useDropHighlight';
import { describeLane } from './blockWords';
import type { LaneRowProps } from './LaneRow';
import { useLaneShape } from './laneShape';

interface LaneNameProps extends Pick<
  LaneRowProps,
  'lane' | 'top' | 'handlers'
> {
  brief: boolean;
  chosen: boolean;
}

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: TIGHT_GROWTH };

export default memo(function LaneName({
  lane,
  top,
  handlers: { drag, onDriverPress },
  brief,
  chosen,
}: LaneNameProps) {
  const { colours } = useTheme();
  const { height } = useLaneShape();
  const { driver } = lane;
  const { text, trouble } = describeLane(lane, useOrganisation());
  return (
    <PressArea
      aria-label={t('Show only {driver}', { driver: driver.name })}
      aria-pressed={chosen}
      onPress={() => onDriverPress(driver.id)}
      style={[
        styles.name,
        { top, height, borderColor: colours.divider },
        chosen && { backgroundColor: colours.selected },
        useDropHighlight(drag, driver.id),
      ]}
    >
      <Avatar member={driver} size={28} />
      {!brief && (
        <View style={styles.words}>
          <AppText variant="label" {...ONE_LINE}>
            {driver.name}
          </AppText>
          <AppText
            variant="caption"
            weight={trouble ? 600 : 400}
            tone={trouble ? 'trouble' : 'neutral'}
            {...ONE_LINE}
          >
            {text}
          </AppText>
        </View>
      )}
    </PressArea>
  );
});

const styles = StyleSheet.create({
  name: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    paddingRight: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});
