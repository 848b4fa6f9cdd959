// Keeps each task's search entry true, in the transaction that changes the task.
import { isSameValue, parcelCodesOf } from '@vanward/shared';
import { rowsInto } from '../../db/bulk';
import type { OrgChange } from '../../db/changeOrg';
import { searchEntries } from '../../db/schema';
import { loadTasks, type TaskEdit, type TaskRow } from '../rows/taskRows';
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

const textOf = ({ title, clientName, address, reference, items }: Searched) =>
  [
    title,
    clientName,
    address,
    reference,
    ...items.map(item => item.barcode),
  ].join('\n');

/** The slow part of an entry, which all of a standing order's tasks share. */
function readDetails(task: Searched) {
  const spellings = spellingsOf(textOf(task));
  const phones = (task.clientPhone ? phonesIn(task.clientPhone) : []).map(
    phone => PHONE_MARK + phone.replace('+', '')
  );
  const keys = hashKeys(
    task.orgId,
    [...spellings, ...phones].flatMap(keysOfWord)
  );
  return { spellings, phones, keys };
}
type Details = ReturnType<typeof readDetails>;

/** Phone numbers come last, so that whatever follows their mark is one. */
const wordsOf = ({ spellings, phones }: Details, codes: string[]) =>
  ` ${[...spellings, ...codes, ...phones].join(' ')} `;

function entryOf(task: Searched, details: Details) {
  const { orgId, id: taskId, date, senderId, clientId, reference } = task;
  const codes = [
    ...new Set(
      [...parcelCodesOf(task), ...(reference ? [reference] : [])].map(
        codeWordOf
      )
    ),
  ];
  const ownKeys = hashKeys(orgId, [
    ...codes.flatMap(keysOfWord),
    ...[1, WEEK_DAYS].map(days => periodKey(dayNumber(date), days)),
    ...(senderId ? [senderKey(senderId)] : []),
  ]);
  return {
    orgId,
    taskId,
    date,
    keys: details.keys.concat(ownKeys),
    words: wordsOf(details, codes),
    shopWords:
      senderId &&
      clientId &&
      wordsOf(
        readDetails({ ...task, clientName: null, clientPhone: null }),
        codes
      ),
  };
}

export function entriesOf(tasks: Searched[]) {
  const known = new Map<string, Details>();
  return tasks.map(task => {
    const key = JSON.stringify([task.orgId, task.clientPhone, textOf(task)]);
    if (!known.has(key)) known.set(key, readDetails(task));
    return entryOf(task, known.get(key)!);
  });
}

const upsertEntries = rowsInto(searchEntries, [
  searchEntries.taskId,
  searchEntries.orgId,
]);

export const indexEdits = (edits: TaskEdit[]) =>
  upsertEntries(
    entriesOf(
      edits
        .filter(({ before, after }) =>
          SEARCHED_FIELDS.some(
            name => !isSameValue(before?.[name], after[name])
          )
        )
        .map(edit => edit.after)
    )
  );

/** For tasks that were written some other way than by `saveTasks`. */
export async function indexStoredTasks(change: OrgChange, ids: string[]) {
  const stored = await loadTasks(change.tx, change.orgId, ids);
  change.write(upsertEntries(entriesOf([...stored.values()])));
}
