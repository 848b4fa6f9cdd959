// Who is calling.
import type { Role } from '@vanward/shared';

/** An active member of an organisation, or an API key acting in one's name. */
export interface Actor {
  memberId: string;
  orgId: string;
  role: Role;
  timezone: string;
  /** The organisation's change counter, read with the session and so before any row. */
  seq: number;
  /** The counter when a driver's own list last changed. */
  listSeq: number;
}

/** A signed-in person, with or without an organisation. */
export interface SignedInUser {
  id: string;
  tokenHash: string;
}

export interface Caller {
  /** Null for an API key. */
  user: SignedInUser | null;
  actor: Actor | null;
  /** What the caller's requests are counted against. */
  limitKey: string;
}
