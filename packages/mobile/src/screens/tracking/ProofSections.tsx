// What changed hands, and the driver's photos.
import { t } from '@vanward/shared';
import { Image, StyleSheet } from 'react-native';
import ScreenSection from '../../components/layout/ScreenSection';
import { Card, ListRow } from '../../components/ui';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { TrackingProps } from './trackingProps';
import { useTrackedFile } from './useTrackedFile';

const renderLines = (title: string, lines: string[]) =>
  lines.length > 0 && (
    <ScreenSection title={title}>
      <Card rows>
        {lines.map((line, index) => (
          <ListRow key={index} title={line} />
        ))}
      </Card>
    </ScreenSection>
  );

export default function ProofSections({ token, tracking }: TrackingProps) {
  const { colours } = useTheme();
  const uriOf = useTrackedFile(token);
  if (!tracking.proof) return null;
  const { items, takenBack, photoKeys } = tracking.proof;
  return (
    <>
      {renderLines(t('Items'), items)}
      {renderLines(t('Taken back'), takenBack)}
      {photoKeys.length > 0 && (
        <ScreenSection title={t('Photos')}>
          {photoKeys.map((key, index) => (
            <Image
              key={key}
              aria-label={t('Photo {number}', { number: index + 1 })}
              source={{ uri: uriOf(key) }}
              resizeMode="contain"
              style={[styles.photo, { backgroundColor: colours.inset }]}
            />
          ))}
        </ScreenSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1, borderRadius: radius.card },
});
