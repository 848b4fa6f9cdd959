// Long random secrets. They cannot be guessed, so a fast hash stores them safely.
import { createHash, randomBytes } from 'node:crypto';

export const makeSecret = () => randomBytes(32).toString('base64url');

export const hashSecret = (secret: string) =>
  createHash('sha256').update(secret).digest('base64url');
