// Who is calling.
import type { Locale, Role, Sender } from '@vanward/shared';

/** An active member of an organisation, or an API key acting in one's name. */
export interface Actor {
  memberId: string;
  orgId: string;
  role: Role;
  timezone: string;
  /** The caller's, which need not be the organisation's. */
  locale: Locale;
  /** The organisation's change counter, read with the session and so before any row. */
  seq: number;
  /** The counter when a driver's own list last changed. */
  listSeq: number;
  /** Whose API key it is, if it is one. */
  sender?: Sender;
}

export const isShop = ({ sender }: Actor) => sender?.scope === 'own_tasks';

/** To a shop, any task but its own does not exist. */
export const mayReach = (actor: Actor, task: { senderId: string | null }) =>
  !isShop(actor) || task.senderId === actor.sender?.id;

/** A signed-in person, with or without an organisation. */
export interface SignedInUser {
  id: string;
  tokenHash: string;
}

export interface Caller {
  /** Null for an API key. */
  user: SignedInUser | null;
  actor: Actor | null;
  /** Their own choice, else what the request asks for, else their firm's. An API key has only the request's. */
  locale: Locale;
  /** What the caller's requests are counted against. */
  limitKey: string;
}
