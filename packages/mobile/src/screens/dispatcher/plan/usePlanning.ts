// The life of one plan on screen: asked for, previewed, applied and perhaps undone.
import {
  addUpTotals,
  formatDate,
  MINUTE_MS,
  planApi,
  t,
  type EndpointInput,
  type EndpointOutput,
  type PlanRequest,
  type Proposal,
} from '@vanward/shared';
import { useCallback, useEffect, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useToast } from '../../../components/ui';
import { errorMessage } from '../../../helpers/words/errorMessage';
import { useHttp } from '../../../hooks/server/useHttp';
import { ApiError } from '../../../services/ApiError';
import { selectUndoStep } from '../../../store/board/boardSlice';
import { applyPlan, undoChange } from '../../../store/board/boardThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

interface Preview {
  kind: 'preview';
  proposal: Proposal;
  /** Set while it is applied. */
  undoId?: string;
  /** The plan that this one is a remedy for. */
  earlier?: Preview;
  /** The last move by hand, in words, and the plan as it was before. */
  moved?: { summary: string; from: Preview };
  busy?: boolean;
}

type Step = { failure?: unknown } & (
  { kind: 'choosing' } | { kind: 'planning'; id: string } | Preview
);

const LONGEST_PLAN_MS = 15 * MINUTE_MS;

function withMove(
  proposal: Proposal,
  moved: EndpointOutput<typeof planApi.move>
): Proposal {
  const routes = proposal.routes.map(route => ({
    ...route,
    ...moved.routes.find(({ driverId }) => driverId === route.driverId),
  }));
  return {
    ...proposal,
    ...moved,
    routes,
    after: addUpTotals(routes.map(route => route.after)),
    estimated: routes.some(route => route.estimated),
  };
}

export function usePlanning(date: string) {
  const http = useHttp();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [step, setStep] = useState<Step>({ kind: 'choosing' });
  const running = useRef<AbortController>(null);
  const canUndo = useAppSelector(
    state =>
      step.kind === 'preview' && !!selectUndoStep(state, step.undoId ?? '')
  );

  /** Hanging up is what stops the server's work. */
  const discard = useCallback(() => {
    running.current?.abort();
    setStep({ kind: 'choosing' });
  }, []);
  useEffect(() => discard, [date, discard]);

  async function start(request: PlanRequest) {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const id = uuid();
    setStep({ kind: 'planning', id });
    const next = await http
      .call(
        planApi.propose,
        { body: { ...request, id } },
        { signal, timeoutMs: LONGEST_PLAN_MS }
      )
      .then(
        (proposal): Step => ({ kind: 'preview', proposal }),
        (failure: unknown): Step => ({ kind: 'choosing', failure })
      );
    if (!signal.aborted) setStep(next);
  }

  /** Takes the preview to what `work` gives, or shows why it could not. */
  async function advance(work: (preview: Preview) => Promise<Preview>) {
    if (step.kind !== 'preview' || step.busy) return;
    const preview = { ...step, failure: undefined };
    const busy = { ...preview, busy: true };
    setStep(busy);
    const next = await work(preview).catch((failure: unknown) => ({
      ...preview,
      failure,
    }));
    setStep(now => (now === busy ? next : now));
  }

  async function apply(preview: Preview, summary: string) {
    const { undoId } = await dispatch(applyPlan(preview.proposal, summary));
    return { ...preview, undoId };
  }

  /** Applies the plan in the preview, or undoes it once it is applied. */
  const toggleApplied = () =>
    advance(async ({ undoId, ...preview }) => {
      if (!undoId)
        return apply(
          preview,
          t('Applied the plan for {date}', { date: formatDate(date) })
        );
      await dispatch(undoChange(undoId));
      toast({ message: t('The routes are back as they were') });
      return preview.earlier?.undoId ? preview.earlier : preview;
    });

  /** Puts left-out tasks in. The remedy of an applied plan is applied at once. */
  const remedy = (taskIds: string[]) =>
    advance(async earlier => {
      const { signal } = (running.current = new AbortController());
      const proposal = await http.call(
        planApi.remedy,
        { params: { id: earlier.proposal.id }, body: { taskIds } },
        { signal, timeoutMs: LONGEST_PLAN_MS }
      );
      const preview: Preview = { kind: 'preview', proposal, earlier };
      return earlier.undoId
        ? apply(
            preview,
            t('Added to the plan for {date}', { date: formatDate(date) })
          )
        : preview;
    });

  /** A move that is refused leaves the plan as good as it was, unless the plan has gone stale. */
  const move = (
    body: EndpointInput<typeof planApi.move>['body'],
    summary: string
  ) =>
    advance(async from => {
      try {
        const params = { id: from.proposal.id };
        const answer = await http.call(planApi.move, { params, body });
        if (answer.routes.length === 0) return from;
        const proposal = withMove(from.proposal, answer);
        return { ...from, proposal, moved: { summary, from } };
      } catch (error) {
        if (error instanceof ApiError && error.code === 'stale_plan')
          throw error;
        toast({ message: errorMessage(error), tone: 'trouble' });
        return from;
      }
    });

  const undoMove = () =>
    setStep(
      now => (now.kind === 'preview' && !now.busy && now.moved?.from) || now
    );

  const takeBack = () =>
    setStep(now => (now.kind === 'preview' && now.earlier) || now);

  return {
    step,
    canUndo,
    start,
    discard,
    toggleApplied,
    remedy,
    takeBack,
    move,
    undoMove,
  };
}
export type Planning = ReturnType<typeof usePlanning>;
