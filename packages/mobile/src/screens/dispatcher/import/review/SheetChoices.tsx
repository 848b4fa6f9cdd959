// The choices that apply to the whole sheet: which sheet, its columns and its date.
import Columns from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import { FieldFrame } from '../../../../components/forms';
import {
  Card,
  DateStepper,
  ListRow,
  SelectBox,
} from '../../../../components/ui';
import { useToday } from '../../../../hooks/useNow';
import ColumnsSheet from '../fixing/ColumnsSheet';
import type { Review } from '../session/useImport';

interface SheetChoicesProps {
  review: Review;
}

const MAX_NAMED = 3;

function leftOutWords({ columns }: Review['preview']) {
  const left = columns
    .filter(({ field, example }) => example && !field)
    .map(column => column.heading);
  if (left.length === 0) return 'All are used';
  const more =
    left.length > MAX_NAMED ? ` and ${left.length - MAX_NAMED} more` : '';
  return `Left out: ${left.slice(0, MAX_NAMED).join(', ')}${more}`;
}

export default function SheetChoices({ review }: SheetChoicesProps) {
  const today = useToday();
  const { preview, choices, choose } = review;
  const { sheets, rows } = preview;
  const [choosingColumns, setChoosingColumns] = useState(
    () => !rows.some(row => row.task.address)
  );
  const hasUndated = rows.some(
    row =>
      row.action === 'create' && row.task.date && row.assumed.includes('date')
  );
  return (
    <>
      {sheets.length > 1 && (
        <FieldFrame label="Sheet">
          <SelectBox
            label="Sheet"
            options={sheets.map(value => ({ value, label: value }))}
            value={preview.sheet ?? ''}
            onChange={sheet => void review.chooseSheet(sheet)}
          />
        </FieldFrame>
      )}
      {hasUndated && (
        <FieldFrame label="Day for rows without a date">
          <DateStepper
            value={choices.date ?? today}
            today={today}
            onChange={date => void choose({ date })}
          />
        </FieldFrame>
      )}
      <Card rows>
        <ListRow
          icon={Columns}
          title="Columns"
          detail={leftOutWords(preview)}
          onPress={() => setChoosingColumns(true)}
        />
      </Card>
      {choosingColumns && (
        <ColumnsSheet
          columns={preview.columns}
          onChoose={columns => void choose({ columns })}
          onClose={() => setChoosingColumns(false)}
        />
      )}
    </>
  );
}
