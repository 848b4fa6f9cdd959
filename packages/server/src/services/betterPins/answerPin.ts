// Moves a suggested pin wherever its address still has the old one, or keeps it.
import {
  UNSTARTED_STATES,
  type betterPinApi,
  type ParsedInput,
  type Place,
} from '@vanward/shared';
import { and, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { changeOrg, type OrgChange } from '../../db/changeOrg';
import { clients, pinAnswers, tasks } from '../../db/schema';
import type { Actor } from '../actor';
import { keyOf } from '../addresses/pins';
import { isInWords, rememberPin } from '../addresses/rememberedPins';
import { updateClients } from '../clients/saveClients';
import { updateTasks } from '../tasks/updateTasks';
import { answerKey } from './findBetterPins';

type Answer = ParsedInput<typeof betterPinApi.answer>['body'];

async function movePin(
  change: OrgChange,
  actor: Actor,
  { better, ...place }: Answer
) {
  const { tx, orgId } = change;
  const fields = { ...better, pinSource: 'manual' as const };
  const hasPin = (table: typeof clients | typeof tasks) =>
    and(
      eq(table.orgId, orgId),
      eq(table.lat, place.lat),
      eq(table.lng, place.lng)
    );
  // Houses whose pins mark only their street share one.
  const hasAddress = ({ address }: Place) =>
    keyOf(address) === keyOf(place.address);

  const listed = await tx.select().from(clients).where(hasPin(clients));
  await updateClients(
    change,
    actor,
    listed.filter(hasAddress).map(before => ({ before, fields }))
  );
  const unstarted = await tx
    .select()
    .from(tasks)
    .where(and(hasPin(tasks), inArray(tasks.state, UNSTARTED_STATES)));
  await updateTasks(
    change,
    actor,
    unstarted.filter(hasAddress).map(({ id }) => ({ id, ...fields }))
  );
}

export async function answerPin(
  context: ServerContext,
  actor: Actor,
  answer: Answer
) {
  const { orgId } = actor;
  const { address, better } = answer;
  await changeOrg(context, orgId, async change => {
    if (better) await movePin(change, actor, answer);
    const given = { kept: !better, at: change.now };
    await change.tx
      .insert(pinAnswers)
      .values({ orgId, key: answerKey(answer), ...given })
      .onConflictDoUpdate({
        target: [pinAnswers.orgId, pinAnswers.key],
        set: given,
      });
  });
  if (better && isInWords(address))
    await rememberPin(context.db, orgId, { address, ...better });
}
