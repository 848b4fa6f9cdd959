// A stop's signature and photos. Photos can be added after it has ended too.
import { MAX_PHOTOS, plural, type Task } from '@vanward/shared';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '../../../components/files';
import ButtonRow from '../../../components/layout/ButtonRow';
import ScreenSection from '../../../components/layout/ScreenSection';
import { Banner, Button } from '../../../components/ui';
import { PAPER } from '../../../device/common/signature';
import { useDevice } from '../../../device/DeviceProvider';
import { space } from '../../../theme/tokens';
import { PHOTO_LIMIT, useAddPhotos } from '../inHand/useAddPhotos';
import PhotoTile from './PhotoTile';
import { useProof } from './useProof';

interface ProofSectionProps {
  task: Task;
}

export default function ProofSection({ task }: ProofSectionProps) {
  const { pickers } = useDevice();
  const { signature, photos, refusedCount } = useProof(task);
  const room = MAX_PHOTOS - photos.length;
  const addPhotos = useAddPhotos(task, room);

  return (
    <ScreenSection title="Proof" note={room > 0 ? undefined : PHOTO_LIMIT}>
      {signature && (
        <StoredImage
          file={signature.file}
          label={`Signature of ${task.signerName ?? 'the client'}`}
          resizeMode="contain"
          style={styles.signature}
        />
      )}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              task={task}
              photo={photo}
              number={index + 1}
            />
          ))}
        </View>
      )}
      {refusedCount > 0 && (
        <Banner
          tone="trouble"
          message={plural(refusedCount, {
            one: '1 picture was refused',
            other: count => `${count} pictures were refused`,
          })}
          detail="Scroll up to see why, and to try again."
        />
      )}
      {room > 0 && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Camera}
            label="Take photo"
            onPress={() => addPhotos(pickers.camera())}
          />
          <Button
            variant="secondary"
            icon={Images}
            label="Choose photos"
            onPress={() => addPhotos(pickers.images())}
          />
        </ButtonRow>
      )}
    </ScreenSection>
  );
}

const styles = StyleSheet.create({
  signature: { width: '100%', height: 140, backgroundColor: PAPER },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
