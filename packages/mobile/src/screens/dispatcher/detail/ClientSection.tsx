// What a dispatcher can hand a task's client: a tracking link and, afterwards, the proof.
import { closingVisit, t, trackingApi, type TaskDetail } from '@vanward/shared';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';
import { useDevice } from '../../../device/DeviceProvider';
import { takeFocus } from '../../../helpers/keys/takeFocus';
import { useApiMutation } from '../../../hooks/server/useApiMutation';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useAttempt } from '../../../hooks/useAttempt';
import { space } from '../../../theme/tokens';
import ScreenSection from '../../../components/layout/ScreenSection';
import {
  AppText,
  Card,
  ListRow,
  UnloadedRow,
  useToast,
} from '../../../components/ui';
import ProofDownloadRow from './visits/ProofDownloadRow';

interface ClientSectionProps {
  task: TaskDetail;
}

export default function ClientSection({ task }: ClientSectionProps) {
  const { links } = useDevice();
  const attempt = useAttempt();
  const closing = closingVisit(task.visits);
  const toast = useToast();
  const input = { params: { id: task.id } };
  const { data, error, refetch } = useApiQuery(trackingApi.countLinks, input);
  const linkCount = data?.count;
  const [createLink] = useApiMutation(
    trackingApi.createLink,
    trackingApi.countLinks
  );
  const [revokeLinks] = useApiMutation(
    trackingApi.revokeLinks,
    trackingApi.countLinks
  );
  const [shownUrl, setShownUrl] = useState<string | null>(null);
  const copyRow = useRef<View>(null);

  async function copyLink() {
    const url = shownUrl ?? (await createLink(input)).url;
    setShownUrl(url);
    const copied = await links.copy(url);
    toast({
      message: copied
        ? t('Tracking link copied')
        : t('Select the link to copy it'),
    });
  }

  async function revoke() {
    await revokeLinks(input);
    setShownUrl(null);
    takeFocus(copyRow.current);
  }

  return (
    <ScreenSection title={t('For the client')}>
      <Card rows>
        {closing && (
          <ProofDownloadRow
            taskId={task.id}
            visit={closing}
            title={t('Download the proof')}
            detail={t('A PDF with times, place, signature and photos')}
          />
        )}
        <ListRow
          ref={copyRow}
          icon={Link}
          title={t('Copy a tracking link')}
          detail={t('Shows the arrival time, and no other stop')}
          trailing={null}
          onPress={() => attempt(copyLink)}
        />
        {shownUrl && (
          <AppText
            selectable
            variant="detail"
            tone="neutral"
            style={styles.url}
          >
            {shownUrl}
          </AppText>
        )}
        {!data && error && (
          <UnloadedRow
            title={t('The links could not be loaded')}
            onRetry={refetch}
          />
        )}
        {!!linkCount && (
          <ListRow
            icon={Unlink}
            tone="trouble"
            trailing={null}
            title={t(
              '{count, plural, one {Revoke # link} other {Revoke # links}}',
              { count: linkCount }
            )}
            onPress={() => attempt(revoke, t('Tracking revoked'))}
          />
        )}
      </Card>
    </ScreenSection>
  );
}

const styles = StyleSheet.create({ url: { padding: space.l } });
