// From what a driver reports to what is kept, and what in it falls short.
import type {
  Outcome,
  OutcomeReport,
  Skippable,
} from '../../api/work/outcomes';
import type { Checklist, Question } from '../../api/work/requirements';
import type { Task } from '../../api/work/tasks';
import {
  parcelsToScan,
  remainderOf,
  scannedParcels,
  type Consignment,
} from './parcels';

type Order = Consignment & Pick<Task, 'amountDue'>;

function countItems(order: Order, { items = [], scans = [] }: OutcomeReport) {
  const lines = new Map(items.map(line => [line.id, line]));
  const scanned = new Set(scannedParcels(order, scans).map(({ id }) => id));
  return order.items.map(({ id, name, quantity: ordered }) => {
    const { quantity = ordered, reason } = lines.get(id) ?? {};
    return {
      id,
      name,
      ordered,
      quantity,
      reason: quantity < ordered ? (reason ?? 'short') : null,
      scanned: scanned.has(id),
    };
  });
}

/** On a failure no item changes hands, and nothing is due. */
export function outcomeOf(
  order: Order,
  ending: 'complete' | 'fail',
  report: OutcomeReport,
  officeReason: string | null = null
): Outcome {
  const { amountCollected = null, paymentMethod } = report;
  const completed = ending === 'complete';
  return {
    items: completed ? countItems(order, report) : [],
    takenBack: report.takenBack ?? [],
    scans: report.scans ?? [],
    photoIds: report.photoIds ?? [],
    answers: report.answers ?? [],
    amountDue: completed ? order.amountDue : null,
    amountCollected,
    paymentMethod: amountCollected ? (paymentMethod ?? 'cash') : null,
    note: report.note ?? '',
    skipped: report.skipped ?? {},
    officeReason,
  };
}

/** What a completed task's order, as it now stands, still lacks. */
export const restOf = ({
  state,
  items,
  outcome,
}: Pick<Task, 'state' | 'items' | 'outcome'>) =>
  state === 'completed' && outcome ? remainderOf(items, outcome.items) : [];

/** What a task's next try asks for. Money that was collected still counts, so nobody pays twice. */
export function amountStillDue(
  task: Pick<Task, 'amountDue' | 'outcome'>,
  laterTries: Pick<Task, 'outcome'>[] = []
) {
  const owed = [task, ...laterTries].reduce(
    (left, { outcome }) => left - (outcome?.amountCollected ?? 0),
    task.amountDue ?? 0
  );
  return owed > 0 ? owed : null;
}

export const amountDiffers = (
  amountDue: number | null,
  amountCollected: number | null
) => !!amountDue && amountCollected !== amountDue;

export const checklistOf = (
  { checklistId }: Pick<Task, 'checklistId'>,
  checklists: Checklist[]
) => checklists.find(({ id }) => id === checklistId);

/** A required tick must be ticked. */
export const unansweredQuestions = (
  questions: Question[],
  answers: OutcomeReport['answers'] = []
) =>
  questions.filter(
    question =>
      question.required &&
      !answers.some(
        ({ id, value }) => id === question.id && value !== '' && value !== false
      )
  );

/** The requirements that a report does not meet, whether or not it gives a reason. */
export function unmetRequirements(
  task: Consignment & Pick<Task, 'photoRequired' | 'scanRequired'>,
  checklist: Checklist | undefined,
  { scans = [], photoIds = [], answers }: OutcomeReport
) {
  const scanned = new Set(scannedParcels(task, scans).map(({ id }) => id));
  const unmet: Skippable[] = [];
  if (parcelsToScan(task).some(({ id }) => !scanned.has(id)))
    unmet.push('scan');
  if (unansweredQuestions(checklist?.questions ?? [], answers).length > 0)
    unmet.push('checklist');
  if (task.photoRequired && photoIds.length === 0) unmet.push('photo');
  return unmet;
}
