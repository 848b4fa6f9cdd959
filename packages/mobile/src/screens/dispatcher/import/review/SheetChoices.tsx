// The choices that apply to the whole sheet: which sheet, its date, type, columns and encoding, and which rows count.
import { t } from '@vanward/shared';
import Columns from 'lucide-react-native/icons/columns-3';
import { FieldFrame } from '../../../../components/forms';
import {
  Card,
  DateStepper,
  ListRow,
  PillGroup,
  SwitchRow,
} from '../../../../components/ui';
import { typeOptions } from '../../../../helpers/words/taskTypes';
import { useInUse } from '../../../../hooks/useInUse';
import { useToday } from '../../../../hooks/useNow';
import { useUsualType } from '../../../../hooks/useUsualType';
import FileChoices from '../FileChoices';
import type { Review } from '../session/useImport';

interface SheetChoicesProps {
  review: Review;
  onColumns: () => void;
}

const MAX_NAMED = 3;

function leftOutWords({ columns }: Review['preview']) {
  const left = columns
    .filter(({ field, example }) => example && !field)
    .map(column => column.heading);
  if (left.length === 0) return t('All are used');
  const named = left.slice(0, MAX_NAMED).join(', ');
  return left.length > MAX_NAMED
    ? t('Left out: {headings} and {count, number} more', {
        headings: named,
        count: left.length - MAX_NAMED,
      })
    : t('Left out: {headings}', { headings: named });
}

export default function SheetChoices({ review, onColumns }: SheetChoicesProps) {
  const today = useToday();
  const { preview, choices, choose } = review;
  const { rows, hiddenRows, lookalikes } = preview;
  const hasUndated = rows.some(
    row =>
      row.action === 'create' && row.task.date && row.assumed.includes('date')
  );
  const { type = 'delivery' } = choices;
  const hasUntyped = rows.some(
    ({ action, task, assumed }) =>
      action === 'create' && task.type === type && assumed.includes('type')
  );
  const doesServices = useUsualType() === 'service';
  const usesSkills = useInUse('skills');
  const typeMatters = useInUse('door') || usesSkills || doesServices;
  return (
    <>
      {hasUndated && (
        <FieldFrame label={t('Day for rows without a date')}>
          <DateStepper
            value={choices.date ?? today}
            today={today}
            onChange={date => void choose({ date })}
          />
        </FieldFrame>
      )}
      {hasUntyped && typeMatters && (
        <FieldFrame label={t('Type for rows without one')}>
          <PillGroup
            label={t('Type for rows without one')}
            options={typeOptions()}
            value={type}
            onChange={chosen => void choose({ type: chosen })}
          />
        </FieldFrame>
      )}
      <Card rows>
        <ListRow
          icon={Columns}
          title={t('Columns')}
          detail={leftOutWords(preview)}
          onPress={onColumns}
        />
        {hiddenRows > 0 && (
          <SwitchRow
            label={t('Include hidden rows')}
            value={choices.hiddenRows === 'include'}
            onChange={on =>
              void choose({ hiddenRows: on ? 'include' : 'omit' })
            }
          />
        )}
        {lookalikes > 0 && (
          <SwitchRow
            label={t('Add look-alikes too')}
            detail={t('Rows like tasks that their day has already')}
            value={choices.lookalikes === 'add'}
            onChange={on => void choose({ lookalikes: on ? 'add' : 'hold' })}
          />
        )}
      </Card>
      <FileChoices
        preview={review.preview}
        onSheet={review.chooseSheet}
        onEncoding={encoding => review.choose({ encoding })}
      />
    </>
  );
}
