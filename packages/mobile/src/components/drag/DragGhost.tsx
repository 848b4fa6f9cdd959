// The card that follows the pointer, above it so that neither a finger nor the card hides the target.
import { t } from '@vanward/shared';
import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWatched } from '../../helpers/watched';
import { useTextScale } from '../../theme/textScale';
import { radius, shadows, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { DragController } from './DragController';

export interface DragGhostProps<Item, Target> {
  drag: DragController<Item, Target>;
  /** The card's content. */
  renderGhost: (item: Item, target: Target | null) => ReactNode;
}

const WIDTH = 248;
const ROOM_FOR_RAIL = 96;

const within = (value: Animated.Value, least: number, most: number) => {
  const range = [least, Math.max(least + 1, most)];
  return value.interpolate({
    inputRange: range,
    outputRange: range,
    extrapolate: 'clamp',
  });
};

export default function DragGhost<Item, Target>({
  drag,
  renderGhost,
}: DragGhostProps<Item, Target>) {
  const { colours } = useTheme();
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  const cardWidth = Math.min(WIDTH * textScale, width - 2 * space.l);
  const [cardHeight, setCardHeight] = useState(0);
  const { item, target, returning } = useWatched(drag.state, state => state);
  const shown = item ?? returning;
  if (!shown) return null;
  const transform = [
    // Gives the card a layer of its own, so that moving it repaints nothing.
    { perspective: 1000 },
    { translateX: within(drag.ghost.x, 0, width - cardWidth - ROOM_FOR_RAIL) },
    { translateY: within(drag.ghost.y, cardHeight + space.xl, height) },
  ];
  return (
    <Animated.View style={[styles.anchor, { transform }]}>
      <View
        role="status"
        aria-label={t('Dragging')}
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        style={[
          styles.card,
          {
            width: cardWidth,
            backgroundColor: colours.card,
            borderColor: colours.divider,
          },
        ]}
      >
        {renderGhost(shown, target)}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  card: {
    ...shadows.floating,
    position: 'absolute',
    left: space.l,
    bottom: space.l,
    gap: 2,
    paddingVertical: space.s,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
