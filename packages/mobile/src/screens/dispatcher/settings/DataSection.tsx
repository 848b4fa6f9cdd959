// Taking all of the organisation's data away, and deleting it.
import { dateIn, organisationApi, t } from '@vanward/shared';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import ScreenSection from '../../../components/layout/ScreenSection';
import { Card, ListRow } from '../../../components/ui';
import { useDownload } from '../../../hooks/server/useDownload';
import { useOrganisation } from '../../../hooks/useMembership';
import DeleteOrganisationSheet from './DeleteOrganisationSheet';

export default function DataSection() {
  const { timezone } = useOrganisation();
  const download = useDownload();
  const [downloading, setDownloading] = useState(false);
  const [deleting, setDeleting] = useState(false);

  async function handleDownload() {
    if (downloading) return;
    setDownloading(true);
    await download(
      organisationApi.download,
      {},
      `vanward-${dateIn(Date.now(), timezone)}.zip`
    );
    setDownloading(false);
  }
  const downloadRow = (
    <ListRow
      icon={Download}
      title={t('Download all data')}
      detail={
        downloading
          ? t('Downloading. Keep Vanward open until the file is saved.')
          : t('One ZIP file with every record, document, signature and photo')
      }
      trailing={null}
      onPress={handleDownload}
    />
  );
  return (
    <ScreenSection title={t('Your data')}>
      <Card rows>
        {downloadRow}
        <ListRow
          icon={Trash}
          tone="trouble"
          title={t('Delete organisation')}
          trailing={null}
          onPress={() => setDeleting(true)}
        />
      </Card>
      {deleting && (
        <DeleteOrganisationSheet
          downloading={downloading}
          onClose={() => setDeleting(false)}
        >
          <Card rows>{downloadRow}</Card>
        </DeleteOrganisationSheet>
      )}
    </ScreenSection>
  );
}
