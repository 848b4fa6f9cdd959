// A stop's photos, and the buttons that add more.
import { MAX_PHOTOS, t, type Task } from '@vanward/shared';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import ButtonRow from '../../../components/layout/ButtonRow';
import { AppText, Banner, Button } from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import { space } from '../../../theme/tokens';
import { describePhotoLimit, useAddPhotos } from '../inHand/useAddPhotos';
import PhotoTile from './PhotoTile';
import { useProof } from './useProof';

interface PhotoFieldsProps {
  task: Task;
}

export default function PhotoFields({ task }: PhotoFieldsProps) {
  const { pickers } = useDevice();
  const { photos, refusedCount } = useProof(task);
  const room = MAX_PHOTOS - photos.length;
  const addPhotos = useAddPhotos(task, room);

  return (
    <>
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
          message={t(
            '{count, plural, one {# picture was refused} other {# pictures were refused}}',
            { count: refusedCount }
          )}
          detail={t('Scroll up to see why, and to try again.')}
        />
      )}
      {room > 0 && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Camera}
            label={t('Take photo')}
            onPress={() => addPhotos(pickers.camera())}
          />
          <Button
            variant="secondary"
            icon={Images}
            label={t('Choose photos')}
            onPress={() => addPhotos(pickers.images())}
          />
        </ButtonRow>
      )}
      {room <= 0 && (
        <AppText variant="detail" tone="neutral">
          {describePhotoLimit()}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
