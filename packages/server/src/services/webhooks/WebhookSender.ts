// Sends the deliveries that are due. Each webhook has a lane of its own, so a slow receiver delays nobody else.
import { groupBy } from '@vanward/region';
import type { ServerContext } from '../../context';
import { rowFinder } from '../../db/bulk';
import { webhooks } from '../../db/schema';
import { noteHealth } from './health';
import {
  postDelivery,
  TIMEOUT_MS,
  type DeliveryRow,
  type WebhookRow,
} from './post';
import {
  afterTry,
  claimDeliveries,
  saveTries,
  webhooksWithWork,
  withRetry,
} from './tries';

/** A new delivery wakes its lane at once. This finds retries, and what a stopped process left. */
const LOOK_EVERY_MS = 1000;

type WebhookName = Pick<WebhookRow, 'id' | 'orgId'>;

interface Lane {
  mayHaveWork: boolean;
  stop: AbortController;
  running?: Promise<void>;
}

const findWebhooks = rowFinder(webhooks, ['id']);

/** Every process runs one, and they share out the deliveries. */
export class WebhookSender {
  private readonly lanes = new Map<string, Lane>();
  private readonly timer: ReturnType<typeof setInterval>;
  private looking?: Promise<void>;
  private closed = false;

  constructor(private readonly context: ServerContext) {
    context.changes.on('deliveries', webhook => this.wake(webhook));
    this.timer = setInterval(() => {
      this.looking ??= this.logFailure(this.wakeAllDue()).finally(
        () => (this.looking = undefined)
      );
    }, LOOK_EVERY_MS);
  }

  /** Tries under way are broken off, and are due again at once. */
  async close() {
    this.closed = true;
    clearInterval(this.timer);
    const lanes = [...this.lanes.values()];
    for (const lane of lanes) lane.stop.abort();
    await Promise.all([this.looking, ...lanes.map(lane => lane.running)]);
  }

  private logFailure(work: Promise<void>) {
    return work.catch((err: unknown) =>
      this.context.log.warn({ err }, 'Webhooks could not be sent')
    );
  }

  private async wakeAllDue() {
    const { db, clock } = this.context;
    const due = await webhooksWithWork(db).execute({ now: clock.now() });
    for (const webhook of due) this.wake(webhook);
  }

  private wake(webhook: WebhookName) {
    if (this.closed) return;
    const lane = this.lanes.get(webhook.id) ?? {
      mayHaveWork: true,
      stop: new AbortController(),
    };
    lane.mayHaveWork = true;
    this.lanes.set(webhook.id, lane);
    lane.running ??= this.logFailure(this.drain(webhook, lane));
  }

  private async drain(webhook: WebhookName, lane: Lane) {
    try {
      while (lane.mayHaveWork && !this.closed) {
        lane.mayHaveWork = false;
        if (await this.sendBatch(webhook, lane.stop.signal))
          lane.mayHaveWork = true;
      }
    } finally {
      this.lanes.delete(webhook.id);
    }
  }

  /** False if nothing was due. */
  private async sendBatch({ id, orgId }: WebhookName, stopping: AbortSignal) {
    const { db, clock, turns } = this.context;
    const [webhook, claimed] = await turns.webhooks.run({ orgId }, async () => {
      const [found] = await findWebhooks(db, [{ id }]);
      const isRunning = found && !found.pausedAt;
      const due = isRunning ? await claimDeliveries(db, id, clock.now()) : [];
      return [found, due] as const;
    });
    if (!webhook || claimed.length === 0) return false;

    const byTask = [...groupBy(claimed, delivery => delivery.taskId).values()];
    const sent = await Promise.all(
      byTask.map(ofTask => this.sendInOrder(webhook, ofTask, stopping))
    );
    const tried = sent.flatMap(part => part.tried);
    const untried = sent.flatMap(part => part.untried);
    await turns.webhooks.run({ orgId }, async () => {
      await saveTries(db, id, [...tried, ...untried]);
      await noteHealth(this.context, webhook, tried);
    });
    return true;
  }

  private async sendInOrder(
    webhook: WebhookRow,
    deliveries: DeliveryRow[],
    stopping: AbortSignal
  ) {
    const { clock, settings } = this.context;
    const startBy = performance.now() + TIMEOUT_MS;
    const tried: DeliveryRow[] = [];
    for (const delivery of deliveries) {
      if (performance.now() > startBy) break;
      const result = await postDelivery(
        webhook,
        delivery,
        settings.WEBHOOK_ALLOW,
        stopping
      );
      if (result.fault && stopping.aborted) break;
      const now = clock.now();
      tried.push(withRetry(afterTry(delivery, result, now), now));
    }
    const untried = deliveries
      .slice(tried.length)
      .map(delivery => ({ ...delivery, dueAt: delivery.createdAt }));
    return { tried, untried };
  }
}
