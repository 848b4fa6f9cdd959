// Whose page this is, and how to ring them.
import { StyleSheet, View } from 'react-native';
import FirmLogo from '../../components/organisation/FirmLogo';
import CallButton from '../../components/door/CallButton';
import { AppText } from '../../components/ui';
import { space, TIGHT_GROWTH } from '../../theme/tokens';
import type { TrackingProps } from './trackingProps';
import { useTrackedFile } from './useTrackedFile';

export default function FirmHeader({ token, tracking }: TrackingProps) {
  const { organisationName, organisationPhone, logoStorageKey } = tracking;
  const uriOf = useTrackedFile(token);
  return (
    <View style={styles.header}>
      {logoStorageKey && <FirmLogo uri={uriOf(logoStorageKey)} />}
      <View style={styles.name}>
        <AppText variant="heading" maxFontSizeMultiplier={TIGHT_GROWTH}>
          {organisationName}
        </AppText>
        {!!organisationPhone && (
          <AppText
            variant="label"
            weight={400}
            tone="neutral"
            selectable
            maxFontSizeMultiplier={TIGHT_GROWTH}
          >
            {organisationPhone}
          </AppText>
        )}
      </View>
      {!!organisationPhone && (
        <CallButton phone={organisationPhone} showLabel />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.m,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});
