// Keeps each task's search entry true, in the transaction that changes the task.
import { isSameValue, parcelCodesOf } from '@vanward/shared';
import { rowWriter } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import { searchEntries } from '../../db/schema';
import { loadTasks, type TaskRow } from '../rows/taskRows';
import {
  dayNumber,
  hashKeys,
  keysOfWord,
  periodKey,
  senderKey,
  WEEK_DAYS,
} from './keys';
import { phonesIn } from './phones';
import { codeWordOf, PHONE_MARK, spellingsOf } from './words';

/** No step or assignment changes any of these. */
const SEARCHED_FIELDS = [
  'orgId',
  'id',
  'date',
  'title',
  'address',
  'reference',
  'clientId',
  'clientName',
  'clientPhone',
  'items',
  'pickupId',
  'retryOfId',
  'senderId',
] as const;
type Searched = Pick<TaskRow, (typeof SEARCHED_FIELDS)[number]>;

/** Phone numbers come last, so that whatever follows their mark is one. */
function wordsOf(task: Searched) {
  const { title, clientName, address, reference, items, clientPhone } = task;
  const barcodes = items.map(item => item.barcode);
  const codes = [...parcelCodesOf(task), ...(reference ? [reference] : [])];
  return [
    ...spellingsOf(
      [title, clientName, address, reference, ...barcodes].join('\n')
    ),
    ...new Set(codes.map(codeWordOf)),
    ...phonesIn(clientPhone ?? '').map(
      phone => PHONE_MARK + phone.replace('+', '')
    ),
  ];
}

const spaced = (words: string[]) => ` ${words.join(' ')} `;

export function entryOf(task: Searched) {
  const { orgId, id: taskId, date, senderId, clientId } = task;
  const words = wordsOf(task);
  const keys = hashKeys(orgId, [
    ...words.flatMap(keysOfWord),
    ...[1, WEEK_DAYS].map(days => periodKey(dayNumber(date), days)),
    ...(senderId ? [senderKey(senderId)] : []),
  ]);
  const shopWords =
    senderId &&
    clientId &&
    spaced(wordsOf({ ...task, clientName: null, clientPhone: null }));
  return { orgId, taskId, date, keys, words: spaced(words), shopWords };
}

const writeEntries = rowWriter(searchEntries, [
  searchEntries.taskId,
  searchEntries.orgId,
]);

export const indexEdits = (
  { tx }: OrgChange,
  edits: { before: TaskRow | null; after: TaskRow }[]
) =>
  writeEntries(
    tx,
    edits
      .filter(({ before, after }) =>
        SEARCHED_FIELDS.some(name => !isSameValue(before?.[name], after[name]))
      )
      .map(edit => entryOf(edit.after))
  );

/** For tasks that were written some other way than by `saveTasks`. */
export async function indexStoredTasks(
  { tx, orgId }: OrgChange,
  ids: string[]
) {
  const stored = await loadTasks(tx, orgId, ids);
  await writeEntries(tx, [...stored.values()].map(entryOf));
}
