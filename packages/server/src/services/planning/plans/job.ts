// One plan in the making, and the stages that it reports.
import type { Moment, PlanRequest } from '@vanward/shared';
import type { ServerContext } from '../../../context';
import type { ReportProgress } from '../../progress';

export interface PlanJob {
  context: ServerContext;
  request: PlanRequest;
  moment: Moment;
  signal: AbortSignal;
  report?: ReportProgress;
}

/** Each with the part of the whole that it stands for. */
const STAGES = {
  queue: { words: 'Waiting for other plans', from: 0, to: 0 },
  roads: { words: 'Measuring the roads', from: 0.02, to: 0.45 },
  search: { words: 'Finding the best routes', from: 0.45, to: 0.9 },
  drawing: { words: 'Drawing the routes', from: 0.9, to: 1 },
};

/** Gives the function that reports how much of the stage is done. */
export function enterStage(
  { report, signal }: PlanJob,
  stage: keyof typeof STAGES
) {
  signal.throwIfAborted();
  const { words, from, to } = STAGES[stage];
  report?.(words, from);
  return (done: number) => report?.(words, from + done * (to - from));
}
