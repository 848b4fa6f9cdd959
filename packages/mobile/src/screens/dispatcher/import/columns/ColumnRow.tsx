// One column of the sheet: its heading and some of its cells, beside what it will become.
import { t, type ImportColumn } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { FieldRow } from '../../../../components/forms';
import {
  AppText,
  PillGroup,
  SelectBox,
  type Option,
} from '../../../../components/ui';
import { space } from '../../../../theme/tokens';

type Column<Field> = Omit<ImportColumn, 'field' | 'question'> & {
  field: Field | null;
  question: { field: Field; message: string } | null;
};

interface ColumnRowProps<Field extends string> {
  column: Column<Field>;
  /** Each field that it could become. */
  labels: Record<Field, string>;
  /** Undefined while its question is open. */
  answer: Field | null | undefined;
  onAnswer: (field: Field | null) => void;
}

const leaveOut = () => ({ value: null, label: t('Leave out') });

const unusedRemarks = () => ({
  dates: t('These dates will not be used.'),
  times: t('These times will not be used.'),
  addresses: t('These addresses will not be used.'),
});

function remarkOn<Field>(
  { field, guessed, question, unused }: Column<Field>,
  answer?: Field | null
) {
  if (question) return question.message;
  if (answer !== field) return null;
  return guessed
    ? t('This is a guess. Check it against the cells.')
    : unused && unusedRemarks()[unused];
}

export default function ColumnRow<Field extends string>({
  column,
  labels,
  answer,
  onAnswer,
}: ColumnRowProps<Field>) {
  const { heading, examples, question } = column;
  const remark = remarkOn(column, answer);
  const options: Option<typeof answer>[] = [
    leaveOut(),
    ...(Object.keys(labels) as Field[]).map(value => ({
      value,
      label: labels[value],
    })),
  ];
  const handleChange = (field: typeof answer) => onAnswer(field ?? null);
  return (
    <View style={styles.column}>
      <FieldRow leastWidth={150} style={styles.pair}>
        <View>
          <AppText variant="row" numberOfLines={2}>
            {heading}
          </AppText>
          <AppText variant="detail" tone="neutral" numberOfLines={2}>
            {examples.join(' · ').replaceAll('\n', ' ') || t('Empty')}
          </AppText>
        </View>
        <SelectBox
          label={heading}
          placeholder={t('Choose')}
          options={options}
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
        <PillGroup<typeof answer>
          label={heading}
          options={[
            {
              value: question.field,
              label: labels[question.field],
            },
            leaveOut(),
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
