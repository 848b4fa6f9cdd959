// Reads the live data. A result changes identity only when its content does.
import { createSelector } from '@reduxjs/toolkit';
import { compareNames, currentLocale } from '@vanward/shared';
import type { RootState } from '../types';

export const selectSyncedAt = ({ live }: RootState) => live.syncedAt;
export const selectTasksById = ({ live }: RootState) => live.tasks;
export const selectMembersById = ({ live }: RootState) => live.members;
export const selectPositionsByMember = ({ live }: RootState) => live.positions;

const rowsOf = <Row>(selectTable: (state: RootState) => Record<string, Row>) =>
  createSelector([selectTable], table => Object.values(table));

export const selectTasks = rowsOf(selectTasksById);
export const selectRoutes = rowsOf(({ live }) => live.routes);
export const selectDocuments = rowsOf(({ live }) => live.documents);
export const selectVisits = rowsOf(({ live }) => live.visits);
export const selectProofs = rowsOf(({ live }) => live.proofs);

/** The active drivers, by name, sorted again in a new locale. */
export const selectDrivers = createSelector(
  [selectMembersById, currentLocale],
  members =>
    Object.values(members)
      .filter(({ role, active }) => role === 'driver' && active)
      .sort((a, b) => compareNames(a.name, b.name))
);

export const selectTeamSkills = createSelector(
  [selectDrivers, currentLocale],
  (drivers, locale) =>
    [...new Set(drivers.flatMap(driver => driver.skills))].sort((a, b) =>
      a.localeCompare(b, locale)
    )
);
