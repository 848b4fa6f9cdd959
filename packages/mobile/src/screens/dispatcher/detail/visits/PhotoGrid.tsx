// Proof photos, each of which opens large.
import { formatDateTime, t, type Proof } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '../../../../components/files';
import { useOrganisation } from '../../../../hooks/useMembership';
import { space } from '../../../../theme/tokens';

interface PhotoGridProps {
  photos: Proof[];
}

export default function PhotoGrid({ photos }: PhotoGridProps) {
  const { timezone } = useOrganisation();
  if (photos.length === 0) return null;

  return (
    <View style={styles.photos}>
      {photos.map((photo, index) => (
        <StoredImage
          key={photo.id}
          file={photo}
          label={t('Photo {number}, {time}', {
            number: index + 1,
            time: formatDateTime(photo.takenAt, timezone),
          })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
