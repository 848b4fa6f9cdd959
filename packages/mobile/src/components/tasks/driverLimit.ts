// Why a driver should not have a task on a date, whatever their route is like.
import {
  driverOn,
  missingSkills,
  type BrokenLimit,
  type Member,
} from '@vanward/shared';

export function driverLimit(
  member: Member,
  date: string,
  needed: string[]
): BrokenLimit | null {
  const driver = driverOn(member, date);
  if (driver.off) return { code: 'day_off' };
  const skills = missingSkills({ skills: needed }, driver);
  return skills.length > 0
    ? { code: 'skills_missing', taskId: '', skills }
    : null;
}
