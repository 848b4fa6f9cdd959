// The real planner, as a test run's servers share it.
import { openLog } from '../../packages/server/src/config/log';
import { Solver } from '../../packages/server/src/services/planning/solving/Solver';

/** Fewer than a slow server manages, so no test gets a better plan than a user would. */
const ITERATIONS_PER_MS = 2;

class SteadySolver extends Solver {
  /** Counts a search's budget in iterations, so that a busy machine finds as good a plan as an idle one. */
  override plan(...[question, watch]: Parameters<Solver['plan']>) {
    const { milliseconds } = question.budget;
    const budget = milliseconds
      ? { iterations: milliseconds * ITERATIONS_PER_MS }
      : question.budget;
    return super.plan({ ...question, budget }, watch);
  }

  /** A thread takes seconds to compile the engine, so the next server gets these. Idle, they hold no process open. */
  override async close() {}
}

let shared: Solver | undefined;
export const steadySolver = () =>
  (shared ??= new SteadySolver(openLog('error')));
