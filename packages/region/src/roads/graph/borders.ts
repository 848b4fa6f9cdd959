// The world's borders, from which the road builder learns each country's side of the road and its
// access rules. An extract's own borders will not do: the builder ignores any that is not whole.
import { borders } from '@rapideditor/country-coder';
import type { MultiPolygon } from 'geojson';
import type { OsmElement, RelationMember } from '../../osm/blocks';
import type { Tags } from '../../osm/types';
import { writeExtract } from '../../osm/writeExtract';

type Territory = (typeof borders.features)[number]['properties'];

/** The builder lists by name who drives on the left, in spellings of its own. It knows nothing else about this one. */
const ANY_LEFT_HAND_COUNTRY = 'Malta';

/** It finds a country's access rules by name too. */
const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const OWN_NAMES: Record<string, string> = { TH: 'ประเทศไทย' };

function tagsOf({ iso1A2, country, nameEn, driveSide }: Territory): Tags {
  const code = iso1A2 ?? country;
  return {
    type: 'boundary',
    boundary: 'administrative',
    admin_level: '2',
    'ISO3166-1': code,
    name: driveSide === 'left' ? ANY_LEFT_HAND_COUNTRY : nameEn,
    'name:en': code && (OWN_NAMES[code] ?? countryNames.of(code)),
  };
}

export function writeBorders(file: string) {
  const nodes: OsmElement[] = [];
  const ways: OsmElement[] = [];

  function addRing(ring: number[][], index: number): RelationMember {
    const refs = ring.slice(1).map(([lon, lat]) => {
      const id = nodes.length + 1;
      return nodes.push({ type: 'node', id, lon: lon!, lat: lat! });
    });
    const id = ways.length + 1;
    ways.push({ type: 'way', id, refs: [...refs, refs[0]!] });
    return { type: 'way', ref: id, role: index === 0 ? 'outer' : 'inner' };
  }

  const relations = borders.features
    .filter(({ geometry }) => geometry)
    .map(({ geometry, properties }, index): OsmElement => ({
      type: 'relation',
      id: index + 1,
      tags: tagsOf(properties),
      members: (geometry as MultiPolygon).coordinates.flatMap(rings =>
        rings.map(addRing)
      ),
    }));
  return writeExtract(file, [...nodes, ...ways, ...relations]);
}
