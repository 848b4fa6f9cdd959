// A day's slots as previewed, the clients that the dispatcher has chosen, and the press that tells them.
import { slotApi, t, toMillis } from '@vanward/shared';
import { useState } from 'react';
import { useToast } from '../../../components/ui';
import { useApiMutation } from '../../../hooks/server/useApiMutation';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useAttempt } from '../../../hooks/useAttempt';
import { useOrganisation } from '../../../hooks/useMembership';

const REFRESH_MS = 5000;

export function useTelling(date: string) {
  const toast = useToast();
  const attempt = useAttempt();
  const [slotMin, setSlotMin] = useState(useOrganisation().slotMin);
  const [unticked, setUnticked] = useState<ReadonlySet<string>>(new Set());
  const { data, error, refetch } = useApiQuery(
    slotApi.preview,
    { query: { date, slotMin } },
    { everyMs: REFRESH_MS }
  );
  const [tell, busy] = useApiMutation(slotApi.tell, slotApi.preview);

  const ticked = (data?.offers ?? []).filter(
    ({ standing, taskId }) => standing === 'to_tell' && !unticked.has(taskId)
  );
  const chosen = [...ticked]
    .sort((a, b) => toMillis(a.slot!.start) - toMillis(b.slot!.start))
    .slice(0, data?.allowance.left);

  function tick(taskIds: string[], wanted: boolean) {
    const next = new Set(unticked);
    for (const id of taskIds) next[wanted ? 'delete' : 'add'](id);
    setUnticked(next);
  }

  async function send() {
    const slots = chosen.map(({ taskId, slot }) => ({ taskId, ...slot! }));
    const { told, movedIds } = await tell({ body: { date, slots } });
    const moved = t(
      '{count, plural, one {# stop has just moved, so its client was not told. Check its new slot.} other {# stops have just moved, so their clients were not told. Check their new slots.}}',
      { count: movedIds.length }
    );
    if (movedIds.length > 0) return toast({ tone: 'trouble', message: moved });
    toast({
      message: told
        ? t(
            '{count, plural, one {Telling # client} other {Telling # clients}}',
            { count: told }
          )
        : t('They had already been told'),
    });
  }

  return {
    date,
    data,
    error,
    refetch,
    slotMin,
    setSlotMin,
    unticked,
    tick,
    ticked,
    /** Those of `ticked` that the day's allowance covers, the earliest first. */
    chosen,
    busy,
    send: () => attempt(send),
  };
}
export type Telling = ReturnType<typeof useTelling>;
