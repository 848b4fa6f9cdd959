// What tells one client from a namesake.
import type { Client } from '@vanward/shared';

export const describeClient = ({ number, address }: Client) =>
  `No. ${number} · ${address}`;
