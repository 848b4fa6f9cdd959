// A spinner that fills the place of what is on its way.
import { t } from '@vanward/shared';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppText from '../content/AppText';

interface LoadingStateProps {
  label?: string;
}

export default function LoadingState({ label }: LoadingStateProps) {
  const { colours } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        aria-label={label ?? t('Loading', { context: 'waiting for data' })}
        color={colours.link}
      />
      {!!label && (
        <AppText tone="neutral" centred>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.xxl,
  },
});
