// A stop's signature and photos. Photos can be added after it has ended too.
import { countOf, MAX_PHOTOS, type Task } from '@vanward/shared';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '../../../components/files';
import ButtonRow from '../../../components/layout/ButtonRow';
import ScreenSection from '../../../components/layout/ScreenSection';
import { Banner, Button, useToast } from '../../../components/ui';
import { PAPER } from '../../../device/common/signature';
import { useDevice } from '../../../device/DeviceProvider';
import type { PickResult } from '../../../device/types';
import { useAttempt } from '../../../hooks/useAttempt';
import { useAppDispatch } from '../../../store/hooks';
import { addPhoto } from '../../../store/outbox/taps';
import { space } from '../../../theme/tokens';
import { useProof } from './useProof';

interface ProofSectionProps {
  task: Task;
}

const LIMIT = `A task can have at most ${MAX_PHOTOS} photos`;

export default function ProofSection({ task }: ProofSectionProps) {
  const { pickers } = useDevice();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const toast = useToast();
  const { signature, photos, refusedCount } = useProof(task);
  const room = MAX_PHOTOS - photos.length;

  const handlePicked = (result: PickResult) =>
    attempt(async () => {
      if (result.status === 'cancelled') return;
      if (result.status !== 'picked')
        return toast({ tone: 'trouble', message: result.message });
      for (const photo of result.files.slice(0, room))
        await dispatch(addPhoto(task, photo));
      if (result.files.length > room)
        toast({
          tone: 'trouble',
          message: LIMIT,
          detail: 'The rest were not added.',
        });
    });

  return (
    <ScreenSection title="Proof" note={room > 0 ? undefined : LIMIT}>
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
          {photos.map(({ id, file }, index) => (
            <StoredImage key={id} file={file} label={`Photo ${index + 1}`} />
          ))}
        </View>
      )}
      {refusedCount > 0 && (
        <Banner
          tone="trouble"
          message={`${countOf(refusedCount, 'picture was', 'pictures were')} refused`}
          detail="Scroll up to see why, and to try again."
        />
      )}
      {room > 0 && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Camera}
            label="Take photo"
            onPress={() => pickers.camera().then(handlePicked)}
          />
          <Button
            variant="secondary"
            icon={Images}
            label="Choose photos"
            onPress={() => pickers.images().then(handlePicked)}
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
