// The pins, lines and vans that the map draws for the shown groups.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { labelled, type Route } from '@vanward/shared';
import {
  describePresence,
  isAbsent,
} from '../../../../components/tasks/presenceWords';
import type { MapDriver, MapLine } from '../../../../device/types';
import { initials } from '../../../../helpers/words/initials';
import { pathPoints } from '../../../../helpers/pathPoints';
import { taskPin } from '../../../../helpers/taskPin';
import { driverColour } from '../../../../theme/driverColours';
import type { Group } from './buildDay';
import type { ShownGroup } from './filters';

const colourOf = ({ driver }: Group) => driverColour(driver?.colourIndex);

// An unchanged task or route gives the very same mark, which the map need not look at again.
const pinOf = weakMapMemoize(taskPin);
const lineOf = weakMapMemoize(
  ({ id, polyline, estimated }: Route, colour: string): MapLine => ({
    id,
    kind: 'route',
    colour,
    estimated,
    points: pathPoints(polyline),
  })
);

export const pinsOf = (groups: readonly ShownGroup[], withCancelled: boolean) =>
  groups.flatMap(({ group, stops }) =>
    stops
      .filter(({ task }) => withCancelled || task.state !== 'cancelled')
      .map(({ task, number }) => pinOf(task, number, colourOf(group)))
  );

export const linesOf = (groups: readonly Group[]) =>
  groups.flatMap(group =>
    group.route?.polyline ? lineOf(group.route, colourOf(group)) : []
  );

export const vansOf = (groups: readonly Group[], nowMs: number) =>
  groups.flatMap<MapDriver>(group => {
    const { driver, position, presence } = group;
    if (!driver || !position || !presence) return [];
    return {
      id: driver.id,
      lat: position.lat,
      lng: position.lng,
      colour: colourOf(group),
      initials: initials(driver.name),
      title: labelled(driver.name, describePresence(presence, nowMs)),
      stale: isAbsent(presence),
    };
  });
