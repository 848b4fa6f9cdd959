// A Valhalla engine, whether bundled or the operator's own.

export type EngineAction = 'locate' | 'matrix' | 'route';

export interface EngineQuestion {
  action: EngineAction;
  request: object;
}

export type EngineReply =
  { answer: unknown } | { refusal: { code?: number; message: string } };

export interface AskOptions {
  /** It never takes the last lane, which is kept for quick questions. */
  bulk?: boolean;
  signal?: AbortSignal;
}

export interface RoadEngine {
  /** How many questions are worth asking at once. */
  lanes: number;
  /** The most sources times targets in one matrix question. */
  maxPairs: number;
  /** How far apart the points of one question may lie. */
  maxSpanM: number;
  ask(question: EngineQuestion, options?: AskOptions): Promise<EngineReply>;
  /** Lets questions under way finish. */
  close(): void;
}
