// What the outbox holds. Entries lie on disk in these shapes, so later releases may only add to them.
import type {
  LocationPoint,
  MadeReload,
  Proof,
  TaskAction,
  VanLoad,
} from '@vanward/shared';
import type { StoredFile } from '../../device/types';

interface Envelope {
  id: string;
  /** Entries are sent in the order of this number. */
  order: number;
  /** The server has it. It stays on screen until the poll shows it too. */
  sent?: boolean;
  /** Why the server refused it for good. It stays until the driver has seen that. */
  refusal?: string;
}

interface ForTask {
  taskId: string;
  /** Names the work even after the task has left the phone. */
  taskTitle: string;
}

export interface StepEntry extends Envelope, ForTask {
  kind: 'step';
  at: string;
  action: Omit<TaskAction, 'id' | 'taskId' | 'at'>;
  /** The version at which the task holds this step, if the server said. */
  heldAtVersion?: number;
}

export interface ProofEntry extends Envelope, ForTask {
  kind: Proof['kind'];
  at: string;
  /** The completion that a signature belongs to. */
  actionId?: string;
  file: StoredFile;
}

export interface PhotoRemovalEntry extends Envelope, ForTask {
  kind: 'photo-removal';
  at: string;
  photoId: string;
}

export interface ShiftEntry extends Envelope {
  kind: 'shift';
  at: string;
  onShift: boolean;
}

export interface ReloadEntry extends Envelope, MadeReload {
  kind: 'reload';
}

export interface VanLoadEntry extends Envelope, VanLoad {
  kind: 'van-load';
}

export interface PointEntry extends Envelope {
  kind: 'point';
  point: Omit<LocationPoint, 'id'>;
}

/** What the driver did, as against where they were. */
export type WorkEntry =
  | StepEntry
  | ProofEntry
  | PhotoRemovalEntry
  | ShiftEntry
  | ReloadEntry
  | VanLoadEntry;
export type OutboxEntry = WorkEntry | PointEntry;

export const isUnsent = ({ sent, refusal }: OutboxEntry) =>
  !sent && refusal === undefined;

export const marksMistake = (entry: OutboxEntry): entry is StepEntry =>
  entry.kind === 'step' && entry.action.type === 'mistake';

export const isForTask = (taskId: string) => (entry: WorkEntry) =>
  'taskId' in entry && entry.taskId === taskId;
