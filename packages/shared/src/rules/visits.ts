// What a task's visits add up to.
import type { Proof } from '../api/work/files';
import type { Figures } from '../api/work/visits';
import { perLocale } from '../i18n/currentLocale';
import { t } from '../i18n/translate';
import { sumOfKnown } from './metrics';
import { stateLabels } from './taskStates';

/** A visit is `unfinished` once the task is cancelled, re-dated or taken away in the middle of it. */
export const VISIT_STATES = [
  'en_route',
  'arrived',
  'loading',
  'completed',
  'failed',
  'put_back',
  'unfinished',
] as const;
export type VisitState = (typeof VISIT_STATES)[number];

export const visitLabels = perLocale(() => ({
  ...stateLabels(),
  put_back: t('Put back'),
  unfinished: t('Not finished'),
}));

/** A failed attempt has its proof too. */
export const hasProof = ({ state }: { state: VisitState }) =>
  state === 'completed' || state === 'failed';

/** The visit whose proof is the task's: its completion, or else its failure. */
export function closingVisit<
  Visit extends { state: VisitState; recorded: boolean },
>(visits: Visit[]) {
  const closing = visits.filter(visit => hasProof(visit) && !visit.recorded);
  return closing.find(visit => visit.state === 'completed') ?? closing[0];
}

/** Of one visit's proof. The first to be uploaded stands. */
export const signatureAmong = (proofs: Proof[]) =>
  proofs
    .filter(proof => proof.kind === 'signature')
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))[0];

export const sumFigures = (parts: Figures[]): Figures => ({
  driveSeconds: sumOfKnown(parts.map(part => part.driveSeconds)),
  loadSeconds: sumOfKnown(parts.map(part => part.loadSeconds)),
  distanceM: sumOfKnown(parts.map(part => part.distanceM)),
});
