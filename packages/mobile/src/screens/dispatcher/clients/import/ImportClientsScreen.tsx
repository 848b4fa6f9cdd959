// Importing clients: a file, its columns, and then its rows.
import { clientSheetApi, t } from '@vanward/shared';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { FailureBanner } from '../../../../components/forms';
import ScreenFrame from '../../../../components/layout/ScreenFrame';
import { Card, ListRow } from '../../../../components/ui';
import { useDownload } from '../../../../hooks/server/useDownload';
import { useWide } from '../../../../hooks/useWide';
import type { DispatcherScreenProps } from '../../../../navigation/dispatcherRoutes';
import DropZone from '../../import/choose/DropZone';
import ClientColumnsStep from './ClientColumnsStep';
import ClientRowsStep from './ClientRowsStep';
import { useClientImport } from './useClientImport';

export default function ImportClientsScreen({
  navigation,
}: DispatcherScreenProps<'ImportClients'>) {
  const session = useClientImport();
  const download = useDownload();
  const wide = useWide();
  const [columnsChecked, setColumnsChecked] = useState(false);
  const { preview } = session;

  if (preview && columnsChecked)
    return (
      <ClientRowsStep
        session={session}
        preview={preview}
        onDone={navigation.goBack}
        onBack={() => setColumnsChecked(false)}
      />
    );
  if (preview)
    return (
      <ClientColumnsStep
        key={`${preview.sheet} ${preview.encoding}`}
        session={session}
        preview={preview}
        onDone={() => setColumnsChecked(true)}
        onBack={session.forget}
      />
    );
  const refusal = !!session.failure && (
    <FailureBanner pinned={!wide} failure={session.failure} />
  );
  return (
    <ScreenFrame
      title={t('Import clients')}
      footer={!wide && refusal}
      onBack={navigation.goBack}
    >
      {wide && refusal}
      <DropZone
        invitation={t(
          'Your own list, or an export from your office system. A name and an address are enough, and you see every client before they are saved.'
        )}
        progressId={session.progressId}
        onChoose={session.readFile}
      />
      <Card rows>
        <ListRow
          icon={Download}
          title={t('Download your list')}
          detail={t('With every column, to fill in and import again')}
          onPress={() => download(clientSheetApi.download, {}, 'clients.csv')}
        />
      </Card>
    </ScreenFrame>
  );
}
