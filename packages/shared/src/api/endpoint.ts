// One definition per API call: the server validates with it, the app is typed by it, and OpenAPI is made from it.
import type { z } from 'zod';

/**
 * Who may call. `user` is anyone signed in, with or without an organisation.
 * `dispatcher` includes admins. An API key counts as a dispatcher, but a shop's may make only the `SHOP_CALLS`.
 */
export type Access =
  'public' | 'user' | 'member' | 'driver' | 'dispatcher' | 'admin';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Below `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  /** Also takes what a driver left in their outbox before they were given another role. */
  formerDrivers?: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** JSON, or the form's other fields when there is an `upload`. */
  body?: z.ZodType;
  /** For a JSON body that may pass the usual 2 MB. */
  maxBodyBytes?: number;
  /** The call is multipart, with one file in the field `file`. */
  upload?: { maxBytes: number };
  /** The JSON answer. */
  response?: z.ZodType;
  /** The media type of an answer that is a file. */
  produces?: string;
  /** 200 by default, or 204 when nothing is answered. */
  status?: number;
  /** It changes nothing, and is a POST only because it needs a body. */
  readOnly?: true;
}

export const endpoint = <const E extends Endpoint>(definition: E) => definition;

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

/** A signed-in call that changes something. Each one honours `IDEMPOTENCY_HEADER`. */
export const isWrite = ({ method, access, readOnly, produces }: Endpoint) =>
  method !== 'get' && access !== 'public' && !readOnly && !produces;

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type EndpointInput<E extends Endpoint> = {
  [P in Part & keyof E]: z.input<E[P]>;
};

/** The same once validated, with defaults filled in. */
export type ParsedInput<E extends Endpoint> = {
  [P in Part & keyof E]: z.output<E[P]>;
};

export type EndpointOutput<E extends Endpoint> = E extends {
  response: z.ZodType;
}
  ? z.output<E['response']>
  : void;
