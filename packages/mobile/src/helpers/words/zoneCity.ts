// A time zone as people name it: by its city.
export const zoneCity = (zone: string) =>
  zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
