// Reads a server's address from what a driver types or pastes.
import { withError } from '@vanward/shared';
import { z } from 'zod';

const ADDRESS =
  /^(https?:\/\/)?((?:[\p{L}\d.-]+|\[[\da-f:]+\])(?::\d+)?)(?:[/?#]\S*)?$/iu;

/** Takes a bare host or any link to the server, and gives its origin. */
export const serverAddressSchema = z
  .string()
  .trim()
  .regex(ADDRESS, withError('Enter an address such as dispatch.example.com'))
  .transform(text => {
    const [, scheme = 'https://', host] = ADDRESS.exec(text) ?? [];
    return `${scheme}${host}`.toLowerCase();
  });

export const invitedEmailIn = (link: string) =>
  new URLSearchParams(link.trim().split('?')[1]).get('email') ?? undefined;
