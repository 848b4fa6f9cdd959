// What a screen says when it has nothing to show, and what to do next.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePanelWidth } from '../../../theme/textScale';
import type { Tone } from '../../../theme/themes';
import { space } from '../../../theme/tokens';
import type { IconShape } from '../content/AppIcon';
import AppText from '../content/AppText';
import IconTile from '../content/IconTile';
import Button from '../controls/Button';
import type { UiAction } from '../controls/choices';

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  message?: string;
  tone?: Tone;
  action?: UiAction;
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps) {
  const maxWidth = usePanelWidth(320);
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View style={[styles.words, { maxWidth }]}>
        <AppText variant="heading" level={2} centred>
          {title}
        </AppText>
        {!!message && (
          <AppText tone="neutral" centred>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.l,
    padding: space.xl,
  },
  words: { gap: space.xs, width: '100%' },
});
