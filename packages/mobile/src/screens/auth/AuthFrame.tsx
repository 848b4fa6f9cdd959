// The column in which someone signs in or joins an organisation.
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText, BrandMark } from '../../components/ui';
import { PRODUCT_NAME } from '../../helpers/words/productName';
import { useWide } from '../../hooks/useWide';
import { usePanelWidth } from '../../theme/textScale';
import { space } from '../../theme/tokens';
import RouteArtwork from './RouteArtwork';

interface AuthFrameProps {
  title: string;
  intro: string;
  children: ReactNode;
}

export default function AuthFrame({ title, intro, children }: AuthFrameProps) {
  const wide = useWide();
  const maxWidth = usePanelWidth(440);
  return (
    <SafeAreaView role="main" style={styles.frame}>
      <KeyboardAvoidingView behavior="padding" style={styles.side}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            { maxWidth },
            wide && styles.lowered,
          ]}
        >
          <View style={styles.brand}>
            <BrandMark />
            <AppText aria-hidden variant="figure" allowFontScaling={false}>
              {PRODUCT_NAME}
            </AppText>
          </View>
          <View style={styles.words}>
            <AppText variant="display" level={1}>
              {title}
            </AppText>
            <AppText variant="lead" weight={400} tone="neutral">
              {intro}
            </AppText>
          </View>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
      {wide && <RouteArtwork />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  side: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    gap: space.l,
    padding: space.xl,
    paddingTop: 56,
  },
  lowered: { paddingTop: 160 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { gap: space.s, marginTop: space.xl, marginBottom: space.s },
});
