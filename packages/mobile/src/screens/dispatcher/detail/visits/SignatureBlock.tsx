// Who signed on a visit, with the signature once it has come.
import { t, type Proof } from '@vanward/shared';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '../../../../components/files';
import { AppText, Banner } from '../../../../components/ui';
import { lightTheme } from '../../../../theme/themes';
import { space } from '../../../../theme/tokens';

interface SignatureBlockProps {
  signerName: string;
  image?: Proof;
}

export default function SignatureBlock({
  signerName,
  image,
}: SignatureBlockProps) {
  return (
    <View style={styles.block}>
      {image ? (
        <StoredImage
          file={image}
          label={t('Signature of {name}', { name: signerName })}
          resizeMode="contain"
          style={styles.signature}
        />
      ) : (
        <Banner
          tone="neutral"
          icon={CloudUpload}
          message={t('The signature is on its way')}
          detail={t('It appears here once the driver’s phone has sent it.')}
        />
      )}
      <AppText variant="row">
        {t('Signed by {name}', { name: signerName })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.s },
  // A signature is drawn on white in both themes.
  signature: {
    width: '100%',
    height: 140,
    backgroundColor: lightTheme.colours.card,
  },
});
