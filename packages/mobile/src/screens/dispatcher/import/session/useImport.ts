// One import from first reading to last save: its source, the dispatcher's choices and the rows as they stand.
import {
  importApi,
  t,
  type ImportChoices,
  type ImportColumns,
  type ImportedRow,
  type ImportFix,
  type ImportPreview,
  type ImportRow,
  type ImportSummary,
} from '@vanward/shared';
import { useMemo, useRef, useState } from 'react';
import { v4 as newId } from 'uuid';
import { errorMessage } from '../../../../helpers/words/errorMessage';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import { useUsualType } from '../../../../hooks/useUsualType';
import { isAsRead } from '../columns/columnAnswers';
import {
  afterSaving,
  ownProblems,
  pinKey,
  rowKey,
  standingOf,
  withAcceptedPins,
  withRows,
  type ReviewRow,
  type Standing,
} from './rowStanding';
import { LONG_CALL, usePreviewCall, type SheetSource } from './usePreviewCall';

interface Session {
  source: SheetSource;
  choices: ImportChoices;
  preview: ImportPreview;
  acceptedPins: ReadonlySet<string>;
  /** The tasks that this import has saved so far, and what that came to. */
  savedIds: ReadonlySet<string>;
  summary?: ImportSummary;
}

function groupRows(session?: Session) {
  const groups: Record<Standing, ReviewRow[]> = {
    held: [],
    ready: [],
    imported: [],
    untouched: [],
  };
  if (!session) return groups;
  for (const row of withAcceptedPins(
    session.preview.rows,
    session.acceptedPins
  )) {
    const standing = standingOf(row, session.savedIds);
    groups[standing].push({ ...row, standing });
  }
  return groups;
}

/** The columns that the dispatcher confirmed, to be remembered for these headings. */
function layoutOf({ preview: { layoutKey: key, columns }, choices }: Session) {
  if (!key || !choices.columns) return undefined;
  return {
    key,
    columns: choices.columns,
    emptyColumns: columns.flatMap(({ example }, index) =>
      example ? [] : index
    ),
  };
}

export function useImport(date: string) {
  const askForPreview = usePreviewCall();
  // A courier's pickups may just outnumber its drops, so only services make a rule.
  const usualType = useUsualType() === 'service' ? 'service' : undefined;
  const [send, saving] = useApiMutation(importApi.save, importApi.list);
  const [session, setSession] = useState<Session>();
  const [status, setStatus] = useState<{
    progressId?: string;
    failure?: string;
  }>({});
  const newestReading = useRef('');
  const groups = useMemo(() => groupRows(session), [session]);

  /** Resolves to whether this reading is now shown. */
  async function read(next: Omit<Session, 'preview'>) {
    const { source, choices } = next;
    const progressId = (newestReading.current = newId());
    setStatus({ progressId });
    try {
      const preview = await askForPreview(source, { ...choices, progressId });
      if (newestReading.current !== progressId) return false;
      setSession({ ...next, preview });
      setStatus({});
      return true;
    } catch (error) {
      if (newestReading.current === progressId)
        setStatus({ failure: errorMessage(error) });
      return false;
    }
  }

  const replaceRows = (rows: ImportRow[], choices?: ImportChoices) =>
    setSession(
      now =>
        now && {
          ...now,
          choices: { ...now.choices, ...choices },
          preview: { ...now.preview, rows: withRows(now.preview.rows, rows) },
        }
    );

  const review = session && {
    ...session,
    ...status,
    groups,
    saving,
    choose: (changes: ImportChoices) =>
      read({ ...session, choices: { ...session.choices, ...changes } }),
    chooseColumns(columns: ImportColumns) {
      const next = { ...session, choices: { ...session.choices, columns } };
      if (!isAsRead(session.preview.columns, columns)) return read(next);
      setSession(next);
      return true;
    },
    /** After Undo, the same rows make a new import, with new tasks. */
    readAfresh: () =>
      read({
        ...session,
        choices: { ...session.choices, importId: newId() },
        savedIds: new Set(),
        summary: undefined,
      }),
    chooseSheet(sheet: string) {
      const { importId, date: sameDate, type } = session.choices;
      return read({
        ...session,
        choices: { importId, date: sameDate, type, sheet },
      });
    },
    acceptPins: (rows: ImportRow[]) =>
      setSession({
        ...session,
        acceptedPins: new Set([...session.acceptedPins, ...rows.map(pinKey)]),
      }),
    /** Gives the problems that remain. */
    async fixRow(fix: ImportFix) {
      const earlier = session.choices.fixes ?? [];
      const isFixed = (row: ImportFix | ImportRow) =>
        rowKey(row) === rowKey(fix);
      const cells = {
        ...earlier.find(isFixed)?.cells,
        ...fix.cells,
      };
      const fixes = [
        ...earlier.filter(other => !isFixed(other)),
        { ...fix, cells },
      ];
      const { rows } = await askForPreview(session.source, {
        ...session.choices,
        fixes,
        onlyRow: fix.row,
      });
      replaceRows(rows, { fixes });
      return rows.filter(isFixed).flatMap(ownProblems);
    },
    async saveReady() {
      const { source, choices } = session;
      // Rows that match their tasks go too, so that the next import is compared with this one.
      const sent = [
        ...groups.ready,
        ...groups.untouched.filter(row => row.action === 'unchanged'),
      ];
      const body = {
        rows: sent.map(
          ({ task, assumed }) => ({ task, assumed }) as ImportedRow
        ),
        importId: choices.importId,
        name: 'fileName' in source ? source.fileName : t('Pasted cells'),
        layout: layoutOf(session),
      };
      const outcome = await send({ body }, LONG_CALL);
      const saved = {
        savedIds: new Set([
          ...session.savedIds,
          ...groups.ready.map(row => row.task.id),
        ]),
        summary: outcome.import,
      };
      setSession(now => now && { ...now, ...saved });
      replaceRows(afterSaving(sent, outcome));
      // Only a fresh reading shows which tasks started meanwhile.
      if (outcome.skipped > 0) await read({ ...session, ...saved });
      return outcome;
    },
  };

  return {
    ...status,
    review,
    open: (source: SheetSource) =>
      read({
        source,
        choices: { importId: newId(), date, type: usualType },
        acceptedPins: new Set(),
        savedIds: new Set(),
      }),
    close() {
      newestReading.current = '';
      setSession(undefined);
      setStatus({});
    },
  };
}

export type Review = NonNullable<ReturnType<typeof useImport>['review']>;
