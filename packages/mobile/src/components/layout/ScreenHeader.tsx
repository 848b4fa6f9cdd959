// A screen's title, between the way back and its actions.
import { t } from '@vanward/shared';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '../../hooks/useWide';
import { GUTTER, space, TARGET, TIGHT_GROWTH } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText, IconButton } from '../ui';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
  /** However long the title is, the actions stay beside it. */
  oneRow?: boolean;
}

export default function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
  oneRow,
}: ScreenHeaderProps) {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const wraps = !!actions && !oneRow;
  const wide = useWide();
  const padding = wide ? space.m : space.s;
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: top + padding,
          paddingBottom: padding,
          borderColor: colours.divider,
        },
      ]}
    >
      {onBack && (
        <IconButton
          icon={ArrowLeft}
          label={t('Back')}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View
        style={[
          styles.titles,
          wraps && styles.wholeWords,
          wraps && onBack && !wide && styles.besideBack,
        ]}
      >
        <AppText
          variant="title"
          level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={TIGHT_GROWTH}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="detail"
            tone="neutral"
            numberOfLines={2}
            maxFontSizeMultiplier={TIGHT_GROWTH}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: GUTTER,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  back: { marginLeft: -space.m, marginRight: -space.xs },
  titles: {
    flexGrow: 1,
    flexBasis: 88,
    justifyContent: 'center',
    minHeight: TARGET,
  },
  // A long word sends the actions to the next line, but leaves room for the way back.
  wholeWords: { minWidth: 'auto', maxWidth: '100%' },
  besideBack: { maxWidth: '85%' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.s,
  },
});
