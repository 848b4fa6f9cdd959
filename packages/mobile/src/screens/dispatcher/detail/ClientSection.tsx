// What a dispatcher can hand a task's client: a tracking link and, afterwards, the proof.
import {
  countOf,
  exportApi,
  hasProof,
  trackingApi,
  type Task,
} from '@vanward/shared';
import FileCheck from 'lucide-react-native/icons/file-check';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';
import { useDevice } from '../../../device/DeviceProvider';
import { takeFocus } from '../../../helpers/keys/takeFocus';
import { useApiMutation } from '../../../hooks/server/useApiMutation';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useAttempt } from '../../../hooks/useAttempt';
import { useDownload } from '../../../hooks/server/useDownload';
import { space } from '../../../theme/tokens';
import ScreenSection from '../../../components/layout/ScreenSection';
import { AppText, Card, ListRow, useToast } from '../../../components/ui';

interface ClientSectionProps {
  task: Task;
}

const proofFileName = ({ reference, title, date }: Task) =>
  `proof-${(reference ?? title).replaceAll(/[^\p{L}\p{N}]+/gu, '-')}-${date}.pdf`;

export default function ClientSection({ task }: ClientSectionProps) {
  const { links } = useDevice();
  const attempt = useAttempt();
  const download = useDownload();
  const toast = useToast();
  const input = { params: { id: task.id } };
  const linkCount = useApiQuery(trackingApi.countLinks, input).data?.count;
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
      message: copied ? 'Tracking link copied' : 'Select the link to copy it',
    });
  }

  async function revoke() {
    await revokeLinks(input);
    setShownUrl(null);
    takeFocus(copyRow.current);
  }

  return (
    <ScreenSection title="For the client">
      <Card rows>
        {hasProof(task.state) && (
          <ListRow
            icon={FileCheck}
            title="Download the proof"
            detail="A PDF with times, place, signature and photos"
            trailing={null}
            onPress={() =>
              download(exportApi.proof, input, proofFileName(task))
            }
          />
        )}
        <ListRow
          ref={copyRow}
          icon={Link}
          title="Copy a tracking link"
          detail="Shows the arrival time, and no other stop"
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
        {!!linkCount && (
          <ListRow
            icon={Unlink}
            tone="trouble"
            trailing={null}
            title={`Revoke ${countOf(linkCount, 'link')}`}
            onPress={() => attempt(revoke, 'Tracking revoked')}
          />
        )}
      </Card>
    </ScreenSection>
  );
}

const styles = StyleSheet.create({ url: { padding: space.l } });
