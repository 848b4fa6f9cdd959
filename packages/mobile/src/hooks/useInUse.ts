// The extras that a small firm never needs. Screens keep each out of the way until it is in use.
import type { Member, Organisation } from '@vanward/shared';
import { listRequirements } from '../helpers/words/requirements';
import { useAppSelector } from '../store/hooks';
import { selectDrivers } from '../store/live/liveSelectors';
import type { PreferencesState } from '../store/preferencesSlice';
import { selectOrganisation } from '../store/session/sessionSlice';
import type { RootState } from '../store/types';

interface Signs {
  firm: Organisation;
  drivers: readonly Member[];
  preferences: PreferencesState;
}

const hasLimits = (driver: Member) =>
  (driver.capacity ??
    driver.maxWeight ??
    driver.maxDayMin ??
    driver.reloadMin) !== null;

const IN_USE = {
  clients: ({ firm }) => firm.hasClients,
  fleet: ({ drivers }) => drivers.length > 1,
  loads: ({ firm, drivers }) => !!firm.loadUnit || drivers.some(hasLimits),
  weights: ({ drivers }) => drivers.some(driver => driver.maxWeight),
  skills: ({ drivers }) => drivers.some(driver => driver.skills.length > 0),
  slots: ({ preferences }) => !!preferences.hasBookedSlot,
  depots: ({ firm }) => firm.depots.length > 0 || !!firm.loadUnit,
  door: ({ firm: { requirements, checklists, failReasons } }) =>
    checklists.length + failReasons.length > 0 ||
    Object.values(requirements).some(
      stop => listRequirements(stop, checklists).length > 0
    ),
} satisfies Record<string, (signs: Signs) => boolean>;

export type Extra = keyof typeof IN_USE;

export function isInUse(state: RootState, extra: Extra) {
  const firm = selectOrganisation(state);
  const { preferences } = state;
  return (
    !!firm &&
    IN_USE[extra]({ firm, drivers: selectDrivers(state), preferences })
  );
}

export const useInUse = (extra: Extra) =>
  useAppSelector(state => isInUse(state, extra));
