// A pin or driver on the map: its picture, a button over it, and its title on hover.
import { useState, type ComponentProps, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui';
import { radius, shadows, space, TARGET } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { MARK_SIZE } from '../../../common/mapMarks';
import MapAnchor, { type MapAnchorProps } from './MapAnchor';

interface MarkButtonProps
  extends MapAnchorProps, Omit<ComponentProps<'button'>, 'children'> {
  title: string;
  /** A pin stands on its point; a driver is centred on it. */
  standing?: boolean;
  onHover?: (hovered: boolean) => void;
}

/** The part of a mark that is seen. */
export const HEAD_SIZE = 30;
// A mouse is exact, and a smaller target lets it pick between close pins.
const REACH = matchMedia('(any-pointer: coarse)').matches ? TARGET : HEAD_SIZE;

export default function MarkButton({
  map,
  point,
  level,
  title,
  standing,
  onHover,
  style,
  children,
  ...rest
}: MarkButtonProps) {
  const { colours } = useTheme();
  const [hovered, setHovered] = useState(false);

  function handleHover(now: boolean) {
    setHovered(now);
    onHover?.(now);
  }

  return (
    <MapAnchor map={map} point={point} level={hovered ? 'hovered' : level}>
      <View style={[styles.mark, standing && styles.standing]}>
        <View aria-hidden>{children}</View>
        <button
          type="button"
          // The list beside the map is the way in by keyboard.
          tabIndex={-1}
          aria-label={title}
          onPointerEnter={event =>
            event.pointerType === 'mouse' && handleHover(true)
          }
          onPointerLeave={() => hovered && handleHover(false)}
          style={{ ...BUTTON, ...style }}
          {...rest}
        />
        {hovered && (
          <View aria-hidden style={styles.titleRow}>
            <AppText
              variant="label"
              numberOfLines={1}
              style={[styles.title, { backgroundColor: colours.card }]}
            >
              {title}
            </AppText>
          </View>
        )}
      </View>
    </MapAnchor>
  );
}

const TITLE_WIDTH = 280;

const BUTTON: CSSProperties = {
  position: 'absolute',
  inset: (MARK_SIZE - REACH) / 2,
  width: REACH,
  height: REACH,
  border: 0,
  borderRadius: radius.round,
  background: 'none',
  cursor: 'pointer',
  pointerEvents: 'auto',
};

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    left: -MARK_SIZE / 2,
    top: -MARK_SIZE / 2,
    pointerEvents: 'none',
  },
  standing: { top: -MARK_SIZE },
  titleRow: {
    position: 'absolute',
    bottom: MARK_SIZE,
    left: (MARK_SIZE - TITLE_WIDTH) / 2,
    width: TITLE_WIDTH,
    alignItems: 'center',
  },
  title: {
    ...shadows.floating,
    paddingVertical: space.xs,
    paddingHorizontal: space.s,
    borderRadius: radius.small,
  },
});
