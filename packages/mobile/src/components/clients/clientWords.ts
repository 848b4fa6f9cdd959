// What tells one client from a namesake.
import { t, type Client } from '@vanward/shared';

export const describeClient = ({ number, address }: Client) =>
  `${t('No. {number}', { number })} · ${address}`;
