// Import: choose a spreadsheet, confirm its columns, check its rows on the map, and save the good ones.
import { dateSchema, t } from '@vanward/shared';
import { useState } from 'react';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import { Banner, Button, useConfirm } from '../../../components/ui';
import { useToday } from '../../../hooks/useNow';
import { useWide } from '../../../hooks/useWide';
import type { DispatcherScreenProps } from '../../../navigation/dispatcherRoutes';
import { useGuardedExit } from '../../../hooks/useGuardedExit';
import SourceChooser from './choose/SourceChooser';
import ColumnsStep from './columns/ColumnsStep';
import ReviewBoard from './review/ReviewBoard';
import { useImport, type Review } from './session/useImport';

function subtitleOf({ source, preview }: Review) {
  const count = new Set(preview.rows.map(({ row }) => row)).size;
  return 'text' in source
    ? t(
        '{count, plural, one {# row from pasted cells} other {# rows from pasted cells}}',
        { count }
      )
    : t('{count, plural, one {# row from {file}} other {# rows from {file}}}', {
        count,
        file: source.fileName,
      });
}

/** These headings are new to the organisation, or raise a question. */
const needsColumns = ({ choices, preview }: Review) =>
  !choices.columns &&
  (!preview.layoutKnown || preview.columns.some(column => column.question));

/** Corrections made here exist nowhere else until their rows are imported. */
function hasUnsavedFixes({ choices, groups }: Review) {
  const fixed = new Set(choices.fixes?.map(fix => fix.row));
  return [...groups.held, ...groups.ready].some(({ row }) => fixed.has(row));
}

export default function ImportScreen({
  navigation,
  route,
}: DispatcherScreenProps<'Import'>) {
  const today = useToday();
  const wide = useWide();
  const confirm = useConfirm();
  const { review, open, close, progressId, failure } = useImport(
    dateSchema.safeParse(route.params?.date).data ?? today
  );
  const [editingColumns, setEditingColumns] = useState(false);
  const dirty = !!review && hasUnsavedFixes(review);
  useGuardedExit(dirty);

  const handleStartOver = async () => {
    const question = {
      title: t('Start over?'),
      message: t('The rows that you corrected have not been imported.'),
      confirmLabel: t('Start over'),
      destructive: true,
    };
    if (!dirty || (await confirm(question))) close();
  };
  if (review && (editingColumns || needsColumns(review)))
    return (
      <ColumnsStep
        key={`${review.preview.sheet} ${review.preview.encoding}`}
        review={review}
        subtitle={subtitleOf(review)}
        onDone={() => setEditingColumns(false)}
        onBack={editingColumns ? () => setEditingColumns(false) : close}
      />
    );

  const refusal = !review && !!failure && (
    <Banner pinned={!wide} tone="trouble" message={failure} />
  );
  return (
    <ScreenFrame
      title={t('Import')}
      subtitle={review && subtitleOf(review)}
      bare={!!review}
      // On a phone the top of the page may have scrolled away.
      footer={!wide && refusal}
      onBack={navigation.goBack}
      actions={
        review && (
          <Button
            variant="plain"
            label={t('Start over')}
            disabled={review.saving}
            onPress={handleStartOver}
          />
        )
      }
    >
      {wide && refusal}
      {review ? (
        <ReviewBoard
          review={review}
          onColumns={() => setEditingColumns(true)}
          onPlan={date => navigation.navigate('PlanDay', { date })}
        />
      ) : (
        <SourceChooser progressId={progressId} onChoose={open} />
      )}
    </ScreenFrame>
  );
}
