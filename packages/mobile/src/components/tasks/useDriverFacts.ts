// Says why a driver may not be the one to give a day's work to.
import { driverOn, presenceOf, t, type Member } from '@vanward/shared';
import { useNow, useToday } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { selectPositionsByMember } from '../../store/live/liveSelectors';
import { describePresence, isAbsent } from './presenceWords';

/** Gives a function that joins facts about a driver, adding "Day off", "Invited", "Off shift" or "No contact for…" where true. */
export function useDriverFacts(date: string) {
  const positions = useAppSelector(selectPositionsByMember);
  const nowMs = useNow();
  const isToday = useToday() === date;
  return (driver: Member, ...facts: (string | null | false)[]) => {
    const presence = presenceOf(driver, positions[driver.id], nowMs);
    const matters = isToday ? isAbsent(presence) : presence.kind === 'invited';
    const absence = driverOn(driver, date).off
      ? t('Day off')
      : matters && describePresence(presence, nowMs);
    return [...facts, absence].filter(Boolean).join(' · ');
  };
}
