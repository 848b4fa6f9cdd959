// What was recorded at the door, kind by kind.
import { View } from 'react-native';
import { AppText } from '../ui';

interface OutcomeFactsProps {
  facts: { label: string; value: string }[];
}

export default function OutcomeFacts({ facts }: OutcomeFactsProps) {
  return facts.map(({ label, value }) => (
    <View key={label}>
      <AppText variant="detail" tone="neutral">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  ));
}
