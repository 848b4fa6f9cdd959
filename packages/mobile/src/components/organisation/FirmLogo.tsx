// A firm's logo at its own shape, on white, since most are drawn for paper.
import { t } from '@vanward/shared';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { lightTheme } from '../../theme/themes';
import { radius, space } from '../../theme/tokens';

interface FirmLogoProps {
  uri: string;
  height?: number;
}

const WIDEST = 3;

export default function FirmLogo({ uri, height = 36 }: FirmLogoProps) {
  const [ratio, setRatio] = useState(1);
  useEffect(() => {
    Image.getSize(
      uri,
      (wide, high) => setRatio(Math.min(WIDEST, wide / high)),
      () => setRatio(1)
    );
  }, [uri]);
  return (
    <View style={styles.paper}>
      <Image
        aria-label={t('Logo')}
        source={{ uri }}
        resizeMode="contain"
        style={{ height, width: height * ratio }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: space.xs,
    borderRadius: radius.small,
    backgroundColor: lightTheme.colours.card,
  },
});
