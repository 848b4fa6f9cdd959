// Shows what importing a spreadsheet would do, and changes nothing.
import { randomUUID } from 'node:crypto';
import {
  dateIn,
  inLocale,
  t,
  type ImportChoices,
  type ImportPreview,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import type { Actor } from '../../actor';
import { withProgress } from '../../progress';
import { readOrganisation } from '../../rows/organisationRows';
import { LARGE } from '../../turns/turns';
import { NOTICES } from '../notices';
import { readOnThread } from '../reading/readOnThread';
import { loadDrivers } from './drivers';
import { loadLayouts } from './layouts';
import { linkRows } from './linkRows';
import { doubtLookalike, findLookalikes, findRepeatedRows } from './lookalikes';
import { keepUnchangedParts } from './merge';
import { holdPairs, linkPairs, matchPickups } from './pairs';
import { placePins } from './pins';
import { takeClientDetails } from './rowClients';
import { showRow } from './showRow';

/** Roughly how much of the wait is over once the file has been read. */
const READING_SHARE = 0.2;

const makePreview = (
  context: ServerContext,
  actor: Actor,
  source: Uint8Array | string,
  choices: ImportChoices,
  signal: AbortSignal
) =>
  withProgress(
    context,
    { orgId: actor.orgId, id: choices.progressId },
    async (report): Promise<ImportPreview> => {
      const { db, clock, log } = context;
      const { orgId, timezone, locale } = actor;
      const today = dateIn(clock.now(), timezone);
      const {
        importId = randomUUID(),
        date: defaultDate = today,
        dateOrder,
        onlyRow,
      } = choices;
      const calendar = { timezone, today, defaultDate, dateOrder };
      const [layouts, drivers, firm] = await Promise.all([
        loadLayouts(db, orgId),
        loadDrivers(db, orgId),
        readOrganisation(db, orgId),
      ]);
      const { weightUnit, currency, hasClients } = firm;
      const {
        rows: read,
        headingOf,
        usualType: sheetType,
        notices,
        ...sheet
      } = await readOnThread(
        {
          locale,
          source,
          choices,
          calendar,
          layouts,
          weightUnit,
          currency,
          hasClients,
        },
        log,
        signal
      );

      const usualType =
        sheetType === 'pickup' ? sheetType : (choices.type ?? sheetType);
      const { rows: linked, referenceQuestion } = await linkRows(
        db,
        actor,
        read,
        {
          idSeed: `${importId}/${sheet.sheet}`,
          drivers,
          knownReferences: choices.knownReferences,
        }
      );
      const repeated = await findRepeatedRows(db, orgId, linked);
      const holdsLookalikes = choices.lookalikes !== 'add';
      if (holdsLookalikes && repeated.length > 0) {
        for (const { row, known } of repeated) Object.assign(row, known);
        notices.push(
          inLocale(locale, () => NOTICES.importedBefore(repeated.length))
        );
      }

      await matchPickups(db, orgId, linked);

      const wanted = linked.filter(row =>
        [row.number, row.otherHalf?.number].includes(onlyRow ?? row.number)
      );
      for (const row of wanted) keepUnchangedParts(row, timezone);
      inLocale(locale, () => {
        wanted.forEach(takeClientDetails);
        linkPairs(wanted);
      });
      await placePins(context, actor, wanted, {
        signal,
        giveWay: () => context.turns.giveWay(orgId),
        onProgress: share =>
          report(
            inLocale(locale, () => t('Finding addresses')),
            READING_SHARE + share * (1 - READING_SHARE)
          ),
      });
      const lookalikes = await findLookalikes(db, orgId, linked, usualType);
      if (holdsLookalikes)
        inLocale(locale, () => lookalikes.forEach(doubtLookalike));

      const rows = inLocale(locale, () =>
        wanted.map(row =>
          showRow(row, { timezone, currency, usualType, headingOf, drivers })
        )
      );
      inLocale(locale, () => holdPairs(rows));
      const past = rows.filter(
        ({ action, task }) =>
          action === 'create' && (task.date ?? today) < today
      );
      if (past.length > 0)
        notices.push(inLocale(locale, () => NOTICES.pastDays(past.length)));
      return {
        ...sheet,
        rows,
        notices,
        referenceQuestion,
        lookalikes: new Set([...repeated, ...lookalikes].map(({ row }) => row))
          .size,
      };
    }
  );

export const previewImport: typeof makePreview = (
  context,
  actor,
  source,
  choices,
  signal
) =>
  context.turns.ifLarge(
    source.length > LARGE.sheetBytes,
    { orgId: actor.orgId, signal },
    () => makePreview(context, actor, source, choices, signal)
  );
