// One import from first reading to last save: its source, the dispatcher's choices and the rows as they stand.
import {
  importApi,
  type ImportChoices,
  type ImportedRow,
  type ImportFix,
  type ImportPreview,
  type ImportRow,
} from '@vanward/shared';
import { useMemo, useRef, useState } from 'react';
import { v4 as newId } from 'uuid';
import { errorMessage } from '../../../../helpers/words/errorMessage';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import {
  afterSaving,
  pinKey,
  standingOf,
  withAcceptedPins,
  withRows,
  type Standing,
} from './rowStanding';
import { LONG_CALL, usePreviewCall, type SheetSource } from './usePreviewCall';

interface Session {
  source: SheetSource;
  choices: ImportChoices;
  preview: ImportPreview;
  acceptedPins: ReadonlySet<string>;
}

function groupRows(session?: Session) {
  const groups: Record<Standing, ImportRow[]> = {
    held: [],
    ready: [],
    done: [],
  };
  const rows = session
    ? withAcceptedPins(session.preview.rows, session.acceptedPins)
    : [];
  for (const row of rows) groups[standingOf(row)].push(row);
  return groups;
}

export function useImport(date: string) {
  const askForPreview = usePreviewCall();
  const [send, saving] = useApiMutation(importApi.save);
  const [session, setSession] = useState<Session>();
  const [status, setStatus] = useState<{
    progressId?: string;
    failure?: string;
  }>({});
  const newestReading = useRef('');
  const groups = useMemo(() => groupRows(session), [session]);

  async function read({
    source,
    choices,
    acceptedPins,
  }: Omit<Session, 'preview'>) {
    const progressId = (newestReading.current = newId());
    setStatus({ progressId });
    try {
      const preview = await askForPreview(source, { ...choices, progressId });
      if (newestReading.current !== progressId) return;
      setSession({ source, choices, acceptedPins, preview });
      setStatus({});
    } catch (error) {
      if (newestReading.current === progressId)
        setStatus({ failure: errorMessage(error) });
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
    chooseSheet(sheet: string) {
      const { importId, date: sameDate } = session.choices;
      return read({ ...session, choices: { importId, date: sameDate, sheet } });
    },
    acceptPins: (rows: ImportRow[]) =>
      setSession({
        ...session,
        acceptedPins: new Set([...session.acceptedPins, ...rows.map(pinKey)]),
      }),
    /** Gives the problems that remain. */
    async fixRow(fix: ImportFix) {
      const earlier = session.choices.fixes ?? [];
      const cells = {
        ...earlier.find(({ row }) => row === fix.row)?.cells,
        ...fix.cells,
      };
      const fixes = [
        ...earlier.filter(({ row }) => row !== fix.row),
        { ...fix, cells },
      ];
      const { rows } = await askForPreview(session.source, {
        ...session.choices,
        fixes,
        onlyRow: fix.row,
      });
      replaceRows(rows, { fixes });
      return rows.flatMap(row => row.problems);
    },
    async saveReady() {
      const { layoutKey: key, columns } = session.preview;
      // A guess is not remembered, since it partly rests on which columns were empty this time.
      const layout =
        key && session.choices.columns
          ? { key, columns: columns.map(column => column.field) }
          : undefined;
      const rows = groups.ready.map(
        ({ task, assumed }) => ({ task, assumed }) as ImportedRow
      );
      const outcome = await send({ body: { rows, layout } }, LONG_CALL);
      replaceRows(afterSaving(groups.ready, outcome));
      return outcome;
    },
  };

  return {
    ...status,
    review,
    open: (source: SheetSource) =>
      read({
        source,
        choices: { importId: newId(), date },
        acceptedPins: new Set(),
      }),
    close() {
      newestReading.current = '';
      setSession(undefined);
      setStatus({});
    },
  };
}

export type Review = NonNullable<ReturnType<typeof useImport>['review']>;
