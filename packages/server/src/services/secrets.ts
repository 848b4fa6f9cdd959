// Long random secrets. They cannot be guessed, so a fast hash stores them safely.
import { hash, randomBytes } from 'node:crypto';

export const makeSecret = () => randomBytes(32).toString('base64url');

export const hashSecret = (secret: string) =>
  hash('sha256', secret, 'base64url');

/** Session tokens never hold a dot, so the two kinds cannot be mistaken. */
export const API_KEY_PREFIX = 'vwk.';

/** A link pasted into a sentence often keeps the full stop or bracket after it. */
export const hashLinkToken = (token: string) =>
  hashSecret(/^[\w-]*/.exec(token)![0]);
