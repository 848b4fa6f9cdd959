// A sheet from the bottom of a phone, and a dialog on a desk. It is open while it is mounted.
import { t } from '@vanward/shared';
import X from 'lucide-react-native/icons/x';
import { useContext, useId, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '../../../hooks/useWide';
import { usePanelWidth } from '../../../theme/textScale';
import {
  GUTTER,
  radius,
  shadows,
  space,
  TIGHT_GROWTH,
} from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppText from '../content/AppText';
import Button from '../controls/Button';
import type { ButtonVariant } from '../controls/buttonColours';
import type { UiAction } from '../controls/choices';
import IconButton from '../controls/IconButton';
import Banner from '../feedback/Banner';
import ModalLayer from './ModalLayer';
import { OverlayStateContext } from '../../../context/overlayContext';
import OverlayOutlet from './OverlayOutlet';
import RisingView from './RisingView';
import { useConfirmDiscard } from '../../../hooks/useConfirmDiscard';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** The main button, which stays in view below the content. */
  action?: UiAction & {
    busy?: boolean;
    disabled?: boolean;
    variant?: ButtonVariant;
  };
  /** Why the action failed, which stays in view with it. */
  failure?: string;
  /** A banner that stays in view with the action. */
  notice?: ReactNode;
  /** Asks before closing. */
  dirty?: boolean;
  /** The content scrolls and pads itself. */
  bare?: boolean;
  /** Of the dialog. */
  width?: number;
  children: ReactNode;
}

const WIDEST_SHEET = 640;

export default function FormSheet({
  title,
  subtitle,
  onClose,
  action,
  failure,
  notice,
  dirty,
  bare,
  width = 480,
  children,
}: FormSheetProps) {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const maxWidth = usePanelWidth(wide ? width : WIDEST_SHEET);
  const confirmDiscard = useConfirmDiscard();
  const id = useId();
  const [scrolled, setScrolled] = useState(false);
  const { outlets } = useContext(OverlayStateContext);
  // A dialog opened from this one takes its place rather than overlapping it.
  const replaced = wide && outlets.slice(0, -1).includes(id);

  const handleClose = () => {
    if (dirty) void confirmDiscard().then(discard => discard && onClose());
    else onClose();
  };
  return (
    <ModalLayer
      label={title}
      clear={replaced}
      onClose={handleClose}
      style={
        wide
          ? styles.centre
          : [styles.bottom, { paddingTop: insets.top + space.xl }]
      }
    >
      <RisingView
        style={[
          styles.surface,
          replaced && styles.replaced,
          wide ? styles.dialog : { paddingBottom: insets.bottom },
          { maxWidth, backgroundColor: colours.card },
        ]}
      >
        <View
          style={[styles.header, scrolled && { borderColor: colours.divider }]}
        >
          <View style={styles.titles}>
            <AppText
              variant="title"
              level={2}
              numberOfLines={3}
              maxFontSizeMultiplier={TIGHT_GROWTH}
            >
              {title}
            </AppText>
            {!!subtitle && (
              <AppText
                tone="neutral"
                numberOfLines={3}
                maxFontSizeMultiplier={TIGHT_GROWTH}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton
            icon={X}
            label={t('Close', { context: 'verb' })}
            onPress={handleClose}
          />
        </View>
        {bare ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            scrollEventThrottle={50}
            onScroll={({ nativeEvent }) =>
              setScrolled(nativeEvent.contentOffset.y > 0)
            }
          >
            {children}
          </ScrollView>
        )}
        {!!(action || failure || notice) && (
          <View style={[styles.footer, { borderColor: colours.divider }]}>
            {notice}
            {!!failure && <Banner pinned tone="trouble" message={failure} />}
            {action && wide && (
              <View style={styles.buttons}>
                <Button
                  variant="secondary"
                  label={t('Cancel')}
                  onPress={handleClose}
                />
                <Button {...action} />
              </View>
            )}
            {action && !wide && <Button large {...action} />}
          </View>
        )}
      </RisingView>
      <OverlayOutlet id={id} corner="left" inFlow />
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  centre: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xxl,
  },
  // Reversed, so that toasts lie above the sheet and the focus still starts in it.
  bottom: { alignItems: 'center', flexDirection: 'column-reverse' },
  surface: {
    ...shadows.overlay,
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  replaced: { opacity: 0 },
  dialog: { borderRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    paddingTop: space.m,
    paddingBottom: space.s,
    paddingLeft: GUTTER,
    paddingRight: space.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: 'transparent',
  },
  titles: { flex: 1, gap: 2, paddingTop: 9 },
  content: { gap: space.l, padding: GUTTER, paddingTop: space.s },
  footer: {
    gap: space.m,
    paddingVertical: space.m,
    paddingHorizontal: GUTTER,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.m,
    paddingVertical: space.xs,
  },
});
