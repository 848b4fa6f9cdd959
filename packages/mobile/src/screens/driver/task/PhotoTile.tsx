// One of a stop's photos, which the driver who took it can remove.
import { t, type Task } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '../../../components/files';
import { Button, useConfirm } from '../../../components/ui';
import { useAttempt } from '../../../hooks/useAttempt';
import type { Picture } from '../../../store/door/doorSelectors';
import { useAppDispatch } from '../../../store/hooks';
import { removePhoto } from '../../../store/outbox/taps';

interface PhotoTileProps {
  task: Task;
  photo: Picture;
  number: number;
}

const removalQuestion = () => ({
  title: t('Remove this photo?'),
  message: t(
    'It is deleted here and for dispatch. The task’s history notes that you removed a photo.'
  ),
  confirmLabel: t('Remove'),
  destructive: true,
});

export default function PhotoTile({ task, photo, number }: PhotoTileProps) {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const handleRemove = async () => {
    if (await confirm(removalQuestion()))
      await attempt(() => dispatch(removePhoto(task, photo.id)));
  };
  return (
    <View style={styles.tile}>
      <StoredImage file={photo.file} label={t('Photo {number}', { number })} />
      {photo.own && (
        <Button
          variant="plain"
          label={t('Remove')}
          aria-label={t('Remove photo {number}', { number })}
          onPress={handleRemove}
          style={styles.remove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center' },
  remove: { alignSelf: 'stretch', paddingHorizontal: 0 },
});
