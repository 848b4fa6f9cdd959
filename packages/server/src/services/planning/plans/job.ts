// One plan in the making, and the stages that it reports.
import {
  inLocale,
  t,
  type Locale,
  type Moment,
  type PlanRequest,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import type { ReportProgress } from '../../progress';

export interface PlanJob {
  context: ServerContext;
  request: PlanRequest;
  moment: Moment;
  /** That of whoever asked. What is stored of a plan holds no words. */
  locale: Locale;
  signal: AbortSignal;
  report?: ReportProgress;
}

/** Each with the part of the whole that it stands for. */
const STAGES = {
  queue: { words: () => t('Waiting for other plans'), from: 0, to: 0 },
  roads: { words: () => t('Measuring the roads'), from: 0.02, to: 0.45 },
  search: { words: () => t('Finding the best routes'), from: 0.45, to: 0.9 },
  drawing: { words: () => t('Drawing the routes'), from: 0.9, to: 1 },
};

/** Gives the function that reports how much of the stage is done. */
export function enterStage(
  { report, signal, locale }: PlanJob,
  stage: keyof typeof STAGES
) {
  signal.throwIfAborted();
  const { from, to } = STAGES[stage];
  const words = inLocale(locale, STAGES[stage].words);
  report?.(words, from);
  return (done: number) => report?.(words, from + done * (to - from));
}
