// A message as its client will read it.
import { t, type Wording } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui';

export default function MessagePreview({ subject, text }: Wording) {
  const { colours } = useTheme();
  return (
    <View style={[styles.message, { backgroundColor: colours.inset }]}>
      <AppText variant="row" weight={600}>
        {subject}
      </AppText>
      <AppText>{text}</AppText>
      <AppText variant="detail" tone="neutral">
        {t('Below this come a link to their page and a way to opt out.')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: space.xs + 2, padding: space.l, borderRadius: radius.card },
});
