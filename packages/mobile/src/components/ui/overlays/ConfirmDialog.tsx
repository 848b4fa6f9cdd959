// A question that must be answered before something is done.
import { t } from '@vanward/shared';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePanelWidth } from '../../../theme/textScale';
import { GUTTER, radius, shadows, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppText from '../content/AppText';
import Button from '../controls/Button';
import Banner from '../feedback/Banner';
import ModalLayer from './ModalLayer';
import type { Question } from '../../../context/overlayContext';
import RisingView from './RisingView';
import { useAfterDismissal } from './useAfterDismissal';

interface ConfirmDialogProps extends Question {
  onAnswer: (confirmed: boolean) => void;
}

export default function ConfirmDialog({
  title,
  message,
  warning,
  confirmLabel,
  cancelLabel = t('Cancel'),
  destructive,
  details,
  alternative,
  onAnswer,
}: ConfirmDialogProps) {
  const { colours } = useTheme();
  const maxWidth = usePanelWidth(alternative || details ? 500 : 420);
  const { modalProps, dismissThen } = useAfterDismissal();
  const handleCancel = () => dismissThen(() => onAnswer(false));
  return (
    <ModalLayer
      {...modalProps}
      label={title}
      onClose={handleCancel}
      style={styles.layer}
    >
      <RisingView
        style={[styles.dialog, { maxWidth, backgroundColor: colours.card }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="title" level={2}>
            {title}
          </AppText>
          <AppText tone="neutral">{message}</AppText>
          {!!warning && <Banner tone="progress" message={warning} />}
          {details}
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={cancelLabel}
            onPress={handleCancel}
            style={styles.button}
          />
          {alternative && (
            <Button
              variant="tinted"
              label={alternative.label}
              onPress={() => {
                alternative.onPress();
                dismissThen(() => onAnswer(true));
              }}
              style={styles.button}
            />
          )}
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => dismissThen(() => onAnswer(true))}
            style={styles.button}
          />
        </View>
      </RisingView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  dialog: {
    ...shadows.overlay,
    width: '100%',
    maxHeight: '90%',
    borderRadius: radius.sheet,
  },
  content: { gap: space.m, padding: space.xl, paddingBottom: space.m },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.m,
    padding: space.xl,
    paddingTop: space.m,
  },
  button: { flexGrow: 1, minWidth: 130 },
});
