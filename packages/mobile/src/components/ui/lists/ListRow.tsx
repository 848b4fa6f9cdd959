// One line of a list: a title above its detail, between optional ends.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../../theme/textScale';
import type { Tone } from '../../../theme/themes';
import { CONTROL_HEIGHT, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppIcon, { type IconShape } from '../content/AppIcon';
import AppText from '../content/AppText';
import PressArea, { type PressAreaProps } from '../controls/PressArea';

interface ListRowProps extends Omit<PressAreaProps, 'onPress' | 'children'> {
  title: string;
  /** Cuts a title that may run on without end, such as a file's name. */
  titleLines?: number;
  /** How many times larger the title may grow, in a row that cannot scroll away. */
  titleGrowth?: number;
  detail?: string | null;
  detailTone?: Tone;
  /** Quiet text at the end, such as a setting's value. */
  value?: string;
  /** A badge or labelled button at the end, which goes below the title when that needs the room. */
  aside?: ReactNode;
  icon?: IconShape;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  selected?: boolean;
  /** Drops the side padding. */
  flush?: boolean;
  onPress?: () => unknown;
}

const LEAST_TITLE_WIDTH = 120;

export default function ListRow({
  title,
  titleLines,
  titleGrowth,
  detail,
  detailTone = 'neutral',
  value,
  aside,
  icon,
  tone,
  leading,
  trailing,
  selected,
  flush,
  onPress,
  style,
  ...rest
}: ListRowProps) {
  const { colours } = useTheme();
  const flexBasis = LEAST_TITLE_WIDTH * useTextScale();
  // A long detail wraps rather than pushing the value below it.
  const makesRoom = !!aside || (!!value && !!detail);
  const rowStyle = [
    styles.row,
    flush && styles.flush,
    rest.disabled && styles.disabled,
    style,
  ];
  const content = (
    <>
      {leading ?? (icon && <AppIcon icon={icon} tone={tone} />)}
      <View style={styles.words}>
        <View style={[styles.titles, makesRoom && { flexBasis }]}>
          <AppText
            variant="row"
            tone={tone}
            numberOfLines={titleLines}
            maxFontSizeMultiplier={titleGrowth}
          >
            {title}
          </AppText>
          {!!detail && (
            <AppText variant="detail" tone={detailTone}>
              {detail}
            </AppText>
          )}
        </View>
        {!!value && (
          <AppText tone="neutral" style={styles.value}>
            {value}
          </AppText>
        )}
        {aside}
      </View>
      {trailing === undefined && onPress ? (
        <AppIcon icon={ChevronRight} size={18} colour={colours.icon} />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  const unselected = flush ? 'transparent' : undefined;
  return (
    <PressArea
      {...rest}
      dataSet={{ filled: flush }}
      fill={selected ? colours.selected : unselected}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </PressArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: space.m,
    paddingHorizontal: space.l,
  },
  flush: { paddingHorizontal: 0, paddingVertical: space.xs },
  disabled: { opacity: 0.45 },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
    rowGap: space.xs,
  },
  // An automatic least width keeps the longest word whole.
  titles: { flexGrow: 1, flexShrink: 1, minWidth: 'auto', maxWidth: '100%' },
  value: { maxWidth: '100%' },
});
