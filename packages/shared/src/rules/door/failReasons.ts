// The reasons offered to a driver who fails a stop.
import type { Organisation } from '../../api/people/organisations';

const USUAL = [
  'Nobody there',
  'Business closed',
  'Refused by client',
  'Wrong address',
  'No access',
  'Goods damaged',
  'Out of time',
].map(label => ({ label, photoRequired: false }));

export const failReasonsOf = ({
  failReasons,
}: Pick<Organisation, 'failReasons'>) =>
  failReasons.length > 0 ? failReasons : USUAL;
