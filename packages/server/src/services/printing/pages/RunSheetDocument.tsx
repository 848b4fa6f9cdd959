// Routes on paper, with room to note the time and take a signature.
import { Document, StyleSheet, Text, View } from '@react-pdf/renderer';
import { BRAND } from '../../brand';
import Letterhead from './Letterhead';

interface PrintedStop {
  number: number;
  address: string;
  details: string;
  timing: string;
  signOff: string;
}

export interface RunSheetDocumentProps {
  sheets: { driverName: string; summary: string; stops: PrintedStop[] }[];
}

/** Longer notes may run over the end of a page. */
const UNBROKEN_LENGTH = 300;

export default function RunSheetDocument({ sheets }: RunSheetDocumentProps) {
  return (
    <Document title="Run sheets" creator="Vanward">
      {sheets.map(({ driverName, summary, stops }, index) => (
        <Letterhead key={index} title={driverName} subtitle={summary}>
          {stops.map(stop => (
            <View
              key={stop.number}
              wrap={stop.details.length > UNBROKEN_LENGTH}
              style={styles.stop}
            >
              <Text style={styles.number}>{stop.number}</Text>
              <View style={styles.place}>
                <Text style={styles.address}>{stop.address}</Text>
                <Text>{stop.details}</Text>
              </View>
              <Text style={styles.timing}>{stop.timing}</Text>
              <Text style={styles.signOff}>{stop.signOff}</Text>
            </View>
          ))}
        </Letterhead>
      ))}
    </Document>
  );
}

const styles = StyleSheet.create({
  stop: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: 8,
    fontSize: 9,
    borderBottom: `0.75 solid ${BRAND.divider}`,
  },
  number: { width: 22, fontSize: 11, fontWeight: 600, color: BRAND.blue },
  place: { flex: 1, gap: 3 },
  address: { fontSize: 10, fontWeight: 600 },
  timing: { width: 64 },
  signOff: {
    width: 120,
    height: 36,
    padding: 4,
    fontSize: 7,
    color: BRAND.secondary,
    border: `0.5 solid ${BRAND.secondary}`,
    borderRadius: 4,
  },
});
