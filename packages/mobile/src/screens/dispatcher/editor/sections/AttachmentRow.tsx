// A picked file that is not yet on the server: waiting, on its way, or refused.
import { formatBytes, formatPercent, t } from '@vanward/shared';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { breakable } from '../../../../helpers/words/breakable';
import { IconTile, ListRow } from '../../../../components/ui';
import { space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import type { Attachment } from '../form/useDocuments';

interface AttachmentRowProps {
  attachment: Attachment;
  action: ReactNode;
}

export default function AttachmentRow({
  attachment: { file, progress, failure },
  action,
}: AttachmentRowProps) {
  const { colours } = useTheme();
  const percent = progress === undefined ? null : Math.round(progress * 100);
  const status =
    percent === null
      ? t('Uploads when you save')
      : t('Uploading, {percent}', { percent: formatPercent(percent / 100) });
  return (
    <View>
      <ListRow
        leading={
          <IconTile icon={FileUp} tone={failure ? 'trouble' : 'neutral'} />
        }
        title={breakable(file.fileName)}
        titleLines={2}
        tone={failure ? 'trouble' : undefined}
        detail={failure ?? `${formatBytes(file.sizeBytes)} · ${status}`}
        trailing={action}
        style={styles.row}
      />
      {percent !== null && (
        <View
          role="progressbar"
          aria-label={t('Uploading {file}', { file: file.fileName })}
          aria-valuenow={percent}
          style={[
            styles.bar,
            { width: `${percent}%`, backgroundColor: colours.link },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.s, paddingRight: space.xs },
  bar: { position: 'absolute', bottom: 0, height: 3 },
});
