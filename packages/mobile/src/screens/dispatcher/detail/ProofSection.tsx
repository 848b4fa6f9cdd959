// The signatures and photos that the driver collected.
import { formatDateTime, type TaskDetail } from '@vanward/shared';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '../../../components/files';
import ScreenSection from '../../../components/layout/ScreenSection';
import { AppText, Banner, Card } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { lightTheme } from '../../../theme/themes';
import { space } from '../../../theme/tokens';

interface ProofSectionProps {
  task: TaskDetail;
}

export default function ProofSection({ task }: ProofSectionProps) {
  const { timezone } = useOrganisation();
  // A second driver's late completion keeps its signature too.
  const signings = task.events.filter(event => event.signerName);
  const photos = task.proofs.filter(proof => proof.kind === 'photo');
  if (signings.length + photos.length === 0) return null;

  return (
    <ScreenSection title="Proof">
      <Card>
        {signings.map(({ id, signerName, at }) => {
          const image = task.proofs.find(
            proof => proof.kind === 'signature' && proof.actionId === id
          );
          return (
            <View key={id} style={styles.signing}>
              {image ? (
                <StoredImage
                  file={image}
                  label={`Signature of ${signerName}`}
                  resizeMode="contain"
                  style={styles.signature}
                />
              ) : (
                <Banner
                  tone="neutral"
                  icon={CloudUpload}
                  message="The signature is on its way"
                  detail="It appears here once the driver’s phone has sent it."
                />
              )}
              <View>
                <AppText variant="row">Signed by {signerName}</AppText>
                <AppText variant="detail" tone="neutral">
                  {formatDateTime(at, timezone)}
                </AppText>
              </View>
            </View>
          );
        })}
        {photos.length > 0 && (
          <View style={styles.photos}>
            {photos.map((photo, index) => (
              <StoredImage
                key={photo.id}
                file={photo}
                label={`Photo ${index + 1}, ${formatDateTime(photo.takenAt, timezone)}`}
              />
            ))}
          </View>
        )}
      </Card>
    </ScreenSection>
  );
}

const styles = StyleSheet.create({
  signing: { gap: space.s },
  // A signature is drawn on white in both themes.
  signature: {
    width: '100%',
    height: 140,
    backgroundColor: lightTheme.colours.card,
  },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
