// Holds a shop's key to its few calls, its own tasks and what it may see of them, whatever a handler does.
import { SHOP_CALLS, t, type Endpoint } from '@vanward/shared';
import type { ServerContext } from '../context';
import { isShop, type Actor } from '../services/actor';
import { ApiError } from '../services/errors';
import { showToShop } from '../services/outsiders';
import { requireOwnTask } from '../services/shops/shopRules';

interface Call {
  context: ServerContext;
  actor?: Actor | null;
  params: unknown;
}

export function checkScope(endpoint: Endpoint, actor?: Actor | null) {
  if (actor && isShop(actor) && !SHOP_CALLS.has(endpoint)) {
    throw new ApiError(403, 'forbidden', () =>
      t('A key that is limited to its own tasks cannot do that')
    );
  }
}

export async function withinScope(
  endpoint: Endpoint,
  { context, actor, params }: Call,
  handle: () => unknown
) {
  if (!actor || !isShop(actor)) return await handle();
  if (endpoint.path.startsWith('/tasks/:id'))
    await requireOwnTask(context, actor, (params as { id: string }).id);
  const answer = await handle();
  const view = SHOP_CALLS.get(endpoint);
  return view ? showToShop(view, answer) : {};
}
