// One column of the sheet: its heading and some of its cells, beside what it will become.
import {
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportField,
} from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { FieldRow } from '../../../../components/forms';
import {
  AppText,
  PillGroup,
  SelectBox,
  type Option,
} from '../../../../components/ui';
import { space } from '../../../../theme/tokens';
import type { ColumnAnswer } from './columnAnswers';

interface ColumnRowProps {
  column: ImportColumn;
  answer: ColumnAnswer;
  onAnswer: (field: ImportField | null) => void;
}

const LEAVE_OUT = { value: null, label: 'Leave out' };
const OPTIONS: Option<ColumnAnswer>[] = [
  LEAVE_OUT,
  ...IMPORT_FIELDS.map(value => ({ value, label: IMPORT_FIELD_LABELS[value] })),
];

const UNUSED = {
  dates: 'These dates will not be used.',
  times: 'These times will not be used.',
  addresses: 'These addresses will not be used.',
};

function remarkOn(
  { field, guessed, question, unused }: ImportColumn,
  answer: ColumnAnswer
) {
  if (question) return question.message;
  if (answer !== field) return null;
  return guessed
    ? 'This is a guess. Check it against the cells.'
    : unused && UNUSED[unused];
}

export default function ColumnRow({
  column,
  answer,
  onAnswer,
}: ColumnRowProps) {
  const { heading, examples, question } = column;
  const remark = remarkOn(column, answer);
  const handleChange = (field: ColumnAnswer) => onAnswer(field ?? null);
  return (
    <View style={styles.column}>
      <FieldRow leastWidth={150} style={styles.pair}>
        <View>
          <AppText variant="row" numberOfLines={2}>
            {heading}
          </AppText>
          <AppText variant="detail" tone="neutral" numberOfLines={2}>
            {examples.join(' · ').replaceAll('\n', ' ') || 'Empty'}
          </AppText>
        </View>
        <SelectBox
          label={heading}
          placeholder="Choose"
          options={OPTIONS}
          quiet={answer === null}
          value={answer}
          onChange={handleChange}
        />
      </FieldRow>
      {!!remark && (
        <AppText
          variant="detail"
          tone={question && answer !== undefined ? 'neutral' : 'progress'}
        >
          {remark}
        </AppText>
      )}
      {question && (
        <PillGroup<ColumnAnswer>
          label={heading}
          options={[
            {
              value: question.field,
              label: IMPORT_FIELD_LABELS[question.field],
            },
            LEAVE_OUT,
          ]}
          value={answer}
          onChange={handleChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    gap: space.s,
    paddingVertical: space.m,
    paddingHorizontal: space.l,
  },
  pair: { alignItems: 'center', rowGap: 6 },
});
