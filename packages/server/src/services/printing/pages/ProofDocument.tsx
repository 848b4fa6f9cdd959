// The proof of one visit: its facts, then signatures and photos.
import { Document, Image, StyleSheet, Text, View } from '@react-pdf/renderer';
import { BRAND } from '../../brand';
import Letterhead from './Letterhead';

export interface ProofDocumentProps {
  title: string;
  organisationName: string;
  facts: { label: string; value: string }[];
  pictures: { jpeg: Uint8Array; caption: string }[];
}

export default function ProofDocument({
  title,
  organisationName,
  facts,
  pictures,
}: ProofDocumentProps) {
  return (
    <Document title={title} author={organisationName} creator="Vanward">
      <Letterhead title={title} subtitle={organisationName}>
        {facts.map(({ label, value }) => (
          <View key={label} wrap={false} style={styles.fact}>
            <Text style={styles.label}>{label}</Text>
            <Text style={styles.value}>{value}</Text>
          </View>
        ))}
        <View style={styles.pictures}>
          {pictures.map(({ jpeg, caption }, index) => (
            <View key={index} wrap={false} style={styles.picture}>
              <Image
                src={Buffer.from(jpeg)}
                cache={false}
                style={styles.image}
              />
              <Text style={styles.caption}>{caption}</Text>
            </View>
          ))}
        </View>
      </Letterhead>
    </Document>
  );
}

const hairline = `0.75 solid ${BRAND.divider}`;

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', paddingVertical: 6, borderBottom: hairline },
  label: { width: 110, color: BRAND.secondary },
  value: { flex: 1 },
  pictures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  picture: { width: '48.5%', paddingTop: 16 },
  image: {
    height: 170,
    padding: 6,
    objectFit: 'contain',
    border: hairline,
    borderRadius: 8,
  },
  caption: { marginTop: 4, fontSize: 8, color: BRAND.secondary },
});
