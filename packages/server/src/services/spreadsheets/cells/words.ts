// Cells that hold one of a few words, or a code that must stay as it is.
import { fold } from '@vanward/region';
import { t, TASK_TYPES, type TaskType } from '@vanward/shared';
import { CellProblem, quote } from './text';

const YES = /^(y|yes|true|1|x|✓|✔|required|ja|j|wahr|oui|vrai|s[ií]|sì|sim)$/i;
const NO = /^(n|no|false|0|not required|nein|nee|falsch|non|faux|não)$/i;

const TYPE_WORDS: Record<TaskType, RegExp> = {
  delivery:
    /^(d|del|deliver|delivery|deliveries|drop|dropoff|lieferung|zustellung|livraison|entrega|consegna|levering)$/,
  pickup:
    /^(p|pu|pickup|collect|collection|abholung|collecte|retrait|enlevement|recogida|ritiro|ophalen)$/,
  service:
    /^(s|service|servicecall|visit|repair|install|installation|maintenance|inspection|wartung|montage|intervention|servicio)$/,
};

export const isYesOrNo = (text: string) => YES.test(text) || NO.test(text);

export function readYesOrNo(text: string) {
  if (!isYesOrNo(text))
    throw new CellProblem(
      t('{cell} is neither yes nor no.', { cell: quote(text) })
    );
  return YES.test(text);
}

/** A date of cancellation counts as a yes. */
export const saysCancelled = (text = '') => text !== '' && !NO.test(text);

const CALLED_OFF =
  /^(wc)?(cancell?ed|refunded|void|voided|failed|trash|rejected|storniert|storno|abgebrochen|erstattet|ruckerstattet|fehlgeschlagen|annulee?|remboursee?|echouee?|cancelad[oa]|anulad[oa]|reembolsad[oa]|fallid[oa])$/;
const UNDER_WAY =
  /^(wc)?(new|open|pending|processing|onhold|confirmed|ready|paid|completed?|offen|bezahlt|encours|enattente|payee?|terminee?|pendiente|procesando|pagad[oa]|completad[oa])$/;

export const isOrderStatus = (text: string) =>
  CALLED_OFF.test(fold(text)) || UNDER_WAY.test(fold(text));

/** The one among an order's statuses that says not to deliver it. */
export const statusCallingOff = (statuses = '') =>
  statuses.split(', ').find(status => CALLED_OFF.test(fold(status)));

export function taskTypeOf(text: string) {
  const word = fold(text);
  return TASK_TYPES.find(type => TYPE_WORDS[type].test(word));
}

export function readTaskType(text: string) {
  const type = taskTypeOf(text);
  if (!type)
    throw new CellProblem(
      t('{cell} is not a type of task. Use delivery, pickup or service.', {
        cell: quote(text),
      })
    );
  return type;
}

const URGENT =
  /^(urgent|urgente|high|highest|h|critical|rush|express|asap|emergency|dringend|eilig|hoch|haute|alta)$/;
const NORMAL =
  /^(normal|normale|standard|routine|medium|m|low|l|mittel|niedrig|moyenne|basse|media|baja)$/;

export function priorityOf(text: string) {
  if (YES.test(text) || URGENT.test(fold(text))) return 'urgent';
  return NO.test(text) || NORMAL.test(fold(text)) ? 'normal' : undefined;
}

export function readPriority(text: string) {
  const priority = priorityOf(text);
  if (!priority)
    throw new CellProblem(
      t('{cell} is not a priority. Use normal or urgent.', {
        cell: quote(text),
      })
    );
  return priority;
}

export const readSkills = (text: string) =>
  text
    .split(/[,;|\n]/)
    .map(skill => skill.trim())
    .filter(Boolean);

/** A phone or order number. A spreadsheet that shortens one gives its exponent two digits. */
export function readCode(text: string) {
  if (/^\d([.,]\d+)?e\+\d\d$/i.test(text))
    throw new CellProblem(
      t(
        '{cell} was shortened by the spreadsheet and has lost digits. Type it in full.',
        { cell: quote(text) }
      )
    );
  return text;
}
