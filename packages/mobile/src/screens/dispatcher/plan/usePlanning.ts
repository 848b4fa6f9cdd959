// The life of one plan on screen: asked for, previewed, applied and perhaps undone.
import {
  MINUTE_MS,
  planApi,
  type PlanRequest,
  type Proposal,
} from '@vanward/shared';
import { useCallback, useEffect, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useToast } from '../../../components/ui';
import { useHttp } from '../../../hooks/server/useHttp';
import { useAppDispatch } from '../../../store/hooks';
import { recordsReceived } from '../../../store/live/liveSlice';

type Step = { failure?: unknown } & (
  | { kind: 'choosing' }
  | { kind: 'planning'; id: string }
  | { kind: 'preview'; proposal: Proposal; applied: boolean; busy?: boolean }
);

const LONGEST_PLAN_MS = 15 * MINUTE_MS;

export function usePlanning(date: string) {
  const http = useHttp();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [step, setStep] = useState<Step>({ kind: 'choosing' });
  const running = useRef<AbortController>(null);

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
        (proposal): Step => ({ kind: 'preview', proposal, applied: false }),
        (failure: unknown): Step => ({ kind: 'choosing', failure })
      );
    if (!signal.aborted) setStep(next);
  }

  async function setApplied(applied: boolean) {
    if (step.kind !== 'preview') return;
    const settled = { ...step, failure: undefined };
    const params = { id: step.proposal.id };
    setStep({ ...settled, busy: true });
    try {
      dispatch(
        recordsReceived(
          await http.call(applied ? planApi.apply : planApi.undo, {
            params,
            body: {},
          })
        )
      );
      setStep({ ...settled, applied });
      if (!applied) toast({ message: 'The routes are back as they were' });
    } catch (failure) {
      setStep({ ...settled, failure });
    }
  }

  return { step, start, discard, setApplied };
}
export type Planning = ReturnType<typeof usePlanning>;
