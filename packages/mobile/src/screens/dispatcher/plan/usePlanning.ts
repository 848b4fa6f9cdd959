// The life of one plan on screen: asked for, previewed, applied and perhaps undone.
import {
  formatDate,
  MINUTE_MS,
  planApi,
  type PlanRequest,
  type Proposal,
} from '@vanward/shared';
import { useCallback, useEffect, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useToast } from '../../../components/ui';
import { useHttp } from '../../../hooks/server/useHttp';
import { selectUndoStep } from '../../../store/board/boardSlice';
import { applyPlan, undoChange } from '../../../store/board/boardThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

type Step = { failure?: unknown } & (
  | { kind: 'choosing' }
  | { kind: 'planning'; id: string }
  // It has an `undoId` while it is applied.
  | { kind: 'preview'; proposal: Proposal; undoId?: string; busy?: boolean }
);

const LONGEST_PLAN_MS = 15 * MINUTE_MS;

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

  /** Applies the plan in the preview, or undoes it once it is applied. */
  async function toggleApplied() {
    if (step.kind !== 'preview') return;
    const { proposal, undoId } = step;
    const busy = { ...step, failure: undefined, busy: true };
    const finish = (outcome: { undoId?: string; failure?: unknown }) =>
      setStep(now =>
        now === busy ? { kind: 'preview', proposal, ...outcome } : now
      );
    setStep(busy);
    try {
      if (undoId) {
        await dispatch(undoChange(undoId));
        toast({ message: 'The routes are back as they were' });
        return finish({});
      }
      const summary = `Applied the plan for ${formatDate(proposal.date)}`;
      const applied = await dispatch(applyPlan(proposal, summary));
      finish({ undoId: applied.undoId });
    } catch (failure) {
      finish({ undoId, failure });
    }
  }

  return { step, canUndo, start, discard, toggleApplied };
}
export type Planning = ReturnType<typeof usePlanning>;
