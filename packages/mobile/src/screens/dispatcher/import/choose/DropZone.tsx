// The place to choose or drop a file, which shows the progress of reading it.
import { useIsFocused } from '@react-navigation/native';
import { formatBytes, IMPORT_LIMITS, t } from '@vanward/shared';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, IconTile, useToast } from '../../../../components/ui';
import { useDevice } from '../../../../device/DeviceProvider';
import type { PickedFile } from '../../../../device/types';
import { useStableHandler } from '../../../../hooks/useStableHandler';
import { useWide } from '../../../../hooks/useWide';
import { usePanelWidth } from '../../../../theme/textScale';
import { radius, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import ReadingProgress from '../ReadingProgress';

interface DropZoneProps {
  invitation: string;
  progressId?: string;
  onChoose: (file: PickedFile) => unknown;
}

export default function DropZone({
  invitation,
  progressId,
  onChoose,
}: DropZoneProps) {
  const { pickers } = useDevice();
  const { colours } = useTheme();
  const toast = useToast();
  const invitesDrops = useWide() && !!pickers.watchDrops;
  const wordsWidth = usePanelWidth(400);
  const actionWidth = usePanelWidth(280);
  const [hovering, setHovering] = useState(false);

  const handleDrop = useStableHandler(onChoose);
  const focused = useIsFocused();
  // Before the zone shows, since a drop that nobody heeds makes the browser leave the app.
  useLayoutEffect(
    () => (focused ? pickers.watchDrops?.(setHovering, handleDrop) : undefined),
    [focused, pickers, handleDrop]
  );

  const handlePick = async () => {
    const result = await pickers.spreadsheet();
    if (result.status === 'picked') onChoose(result.files[0]);
    else if (result.status !== 'cancelled')
      toast({ message: result.message, tone: 'trouble' });
  };
  return (
    <View
      style={[
        styles.zone,
        hovering
          ? { borderColor: colours.link, backgroundColor: colours.selected }
          : { borderColor: colours.outline },
      ]}
    >
      <IconTile icon={FileSpreadsheet} tone="info" size={56} />
      <View style={[styles.words, { maxWidth: wordsWidth }]}>
        <AppText variant="title" level={2} centred>
          {invitesDrops ? t('Drop a spreadsheet here') : t('Add a spreadsheet')}
        </AppText>
        <AppText tone="neutral" centred>
          {invitation}
        </AppText>
      </View>
      <View style={[styles.action, { maxWidth: actionWidth }]}>
        {progressId ? (
          <ReadingProgress key={progressId} id={progressId} />
        ) : (
          <Button large label={t('Choose a file')} onPress={handlePick} />
        )}
      </View>
      <AppText variant="detail" tone="neutral" centred>
        {t('CSV or Excel, up to {max, number} rows and {size}', {
          max: IMPORT_LIMITS.rows,
          size: formatBytes(IMPORT_LIMITS.bytes),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  zone: {
    alignItems: 'center',
    gap: space.l,
    paddingVertical: space.xxl,
    paddingHorizontal: space.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.sheet,
  },
  words: { gap: space.xs },
  action: {
    justifyContent: 'center',
    width: '100%',
    minHeight: 56,
  },
});
