// How long locations are kept, taking all of the organisation's data away, and deleting it.
import { dateIn, organisationApi, t } from '@vanward/shared';
import Download from 'lucide-react-native/icons/download';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import ScreenSection from '../../../components/layout/ScreenSection';
import { Card, ListRow } from '../../../components/ui';
import { useDownload } from '../../../hooks/server/useDownload';
import { useOrganisation } from '../../../hooks/useMembership';
import DeleteOrganisationSheet from './DeleteOrganisationSheet';
import RetentionSheet from './RetentionSheet';

export default function DataSection() {
  const { timezone, locationRetentionDays } = useOrganisation();
  const download = useDownload();
  const [downloading, setDownloading] = useState(false);
  const [sheet, setSheet] = useState<'retention' | 'deletion'>();
  const handleClose = () => setSheet(undefined);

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
        <ListRow
          icon={MapPin}
          title={t('Location history')}
          value={t('{count, plural, one {# day} other {# days}}', {
            count: locationRetentionDays,
          })}
          onPress={() => setSheet('retention')}
        />
        {downloadRow}
        <ListRow
          icon={Trash}
          tone="trouble"
          title={t('Delete organisation')}
          trailing={null}
          onPress={() => setSheet('deletion')}
        />
      </Card>
      {sheet === 'retention' && <RetentionSheet onClose={handleClose} />}
      {sheet === 'deletion' && (
        <DeleteOrganisationSheet
          downloading={downloading}
          onClose={handleClose}
        >
          <Card rows>{downloadRow}</Card>
        </DeleteOrganisationSheet>
      )}
    </ScreenSection>
  );
}
