// A stored PDF as a scrolling column of pages. pdf.js loads on first use.
import { t } from '@vanward/shared';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import ZoomButton from '../../../components/files/ZoomButton';
import { space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { PdfViewProps } from '../../types';
import { readStored } from '../files';
import PdfPage from './PdfPage';

const PAGE_WIDTH = 900;

async function openStored(name: string) {
  const [{ openPdf }, blob] = await Promise.all([
    import('./openPdf'),
    readStored(name),
  ]);
  return openPdf(await blob.arrayBuffer());
}

export default function PdfPages({
  name,
  accessibilityLabel,
  onError,
}: PdfViewProps) {
  const { colours } = useTheme();
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const [scale, setScale] = useState(1);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    let wanted = true;
    const opening = openStored(name).catch(() => null);
    void opening.then(opened => {
      if (!wanted) return;
      if (opened) setPdf(opened);
      else handleError();
    });
    return () => {
      wanted = false;
      setPdf(null);
      void opening.then(opened => opened?.destroy());
    };
  }, [name]);

  if (!pdf) {
    return (
      <ActivityIndicator
        aria-label={t('Opening the document')}
        color={colours.link}
        style={styles.fill}
      />
    );
  }
  return (
    <View style={styles.fill}>
      <ScrollView
        role="document"
        aria-label={accessibilityLabel}
        tabIndex={0}
        style={[styles.desk, { backgroundColor: colours.inset }]}
        contentContainerStyle={[
          styles.pages,
          { width: `${scale * 100}%`, maxWidth: scale * PAGE_WIDTH },
        ]}
      >
        {Array.from({ length: pdf.numPages }, (_, index) => (
          <PdfPage
            key={index}
            pdf={pdf}
            pageNumber={index + 1}
            onError={onError}
          />
        ))}
      </ScrollView>
      <ZoomButton scale={scale} onChange={setScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desk: { flex: 1, overflowX: 'auto' },
  pages: {
    marginHorizontal: 'auto',
    padding: space.s,
    gap: space.s,
  },
});
