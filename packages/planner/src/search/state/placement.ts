// Where a job, or a reload on its own, would go in a route.

/** Where a new reload goes: nowhere, just before the job's first stop, or just after its last. */
export const NO_RELOAD = 0;
export const RELOAD_BEFORE = 1;
export const RELOAD_AFTER = 2;
export type ReloadSide =
  typeof NO_RELOAD | typeof RELOAD_BEFORE | typeof RELOAD_AFTER;

export interface Placement {
  /** `NONE` for a reload on its own. */
  job: number;
  /** The node that it would follow. */
  after: number;
  /** The node that a pair's drop would follow, which may be its pickup. */
  dropAfter: number;
  reload: ReloadSide;
}
