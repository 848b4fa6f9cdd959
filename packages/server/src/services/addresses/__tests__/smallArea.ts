// A few made-up towns in several countries, with one address for each rule.
import type { AddressFeature, Tags } from '@vanward/region';
import type { Point } from '@vanward/shared';

export const ALDHAM = { lat: 52.2, lng: -1.2 };
export const BRINTON = { lat: 52.3, lng: -1.2 };
const COTWELL = { lat: 52.2, lng: -1.28 };
const DENBY = { lat: 52.18, lng: -1.28 };
const MUEHLAU = { lat: 50.5, lng: 10 };
const PORTVILLE = { lat: 39.5, lng: -77 };
export const FLEET_AND_WOLFE = { lat: 39.49, lng: -77 };
const BORGONE = { lat: 43, lng: 12 };

export const east = ({ lat, lng }: Point, degrees: number) => ({
  lat,
  lng: lng + degrees,
});
export const north = ({ lat, lng }: Point, degrees: number) => ({
  lat: lat + degrees,
  lng,
});

const at = ({ lat, lng }: Point, tags: Tags): AddressFeature => ({
  tags,
  geometry: { kind: 'point', position: [lng, lat] },
});

export const house = (
  point: Point,
  street: string,
  number: string,
  town?: string,
  postcode?: string
) =>
  at(point, {
    'addr:street': street,
    'addr:housenumber': number,
    'addr:city': town,
    'addr:postcode': postcode,
  });

const road = ({ lat, lng }: Point, name: string): AddressFeature => ({
  tags: { highway: 'residential', name },
  geometry: {
    kind: 'line',
    positions: [
      [lng, lat],
      [lng + 0.01, lat],
    ],
  },
});

function boundary({ lat, lng }: Point, name: string): AddressFeature {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return {
    tags: { boundary: 'administrative', admin_level: '8', name },
    geometry: {
      kind: 'area',
      polygons: [[corners.map(([x, y]) => [lng + x * 0.03, lat + y * 0.03])]],
    },
  };
}

/** Houses stand about 20 m back from the road. */
export const onHighStreet = (town: Point, degrees: number) =>
  north(east(town, degrees), 0.0002);

export const SMALL_AREA = [
  at(ALDHAM, { place: 'town', name: 'Aldham' }),
  road(ALDHAM, 'High Street'),
  house(onHighStreet(ALDHAM, 0.001), 'High Street', '12', 'Aldham', 'ZZ1 1AA'),
  house(onHighStreet(ALDHAM, 0.009), 'High Street', '92', 'Aldham', 'ZZ1 1AB'),
  house(north(ALDHAM, 0.003), 'Old Mill Road', '3-7'),
  house(north(ALDHAM, 0.005), "St John's Close", '1'),
  road(north(ALDHAM, 0.007), 'Hill Lane'),
  house(north(ALDHAM, 0.009), 'Mill Lane', '5'),
  at(north(ALDHAM, -0.004), {
    amenity: 'hospital',
    name: 'Queen Mary Hospital',
  }),

  at(north(ALDHAM, -0.006), { historic: 'castle', name: 'Aldham Castle' }),
  road(north(ALDHAM, -0.01), 'Castle Street'),
  road(north(ALDHAM, -0.025), 'Mill Lane'),

  // A village just outside Aldham, in the county of that name.
  at(ALDHAM, { place: 'county', name: 'Aldham' }),
  at(COTWELL, { place: 'village', name: 'Cotwell' }),
  road(east(COTWELL, -0.005), 'Church Walk'),
  road(north(ALDHAM, 0.012), 'Church Walk'),
  house(COTWELL, 'Church Walk', '8', 'Cotwell'),
  house(north(COTWELL, 0.002), "O'Donnell Street", '2', 'Cotwell'),
  at(DENBY, { place: 'village', name: 'Denby' }),
  house(DENBY, 'Church Walk', '1', 'Denby'),

  at(BRINTON, { place: 'village', name: 'Brinton' }),
  road(BRINTON, 'High Street'),
  house(onHighStreet(BRINTON, 0.001), 'High Street', '12'),

  house(MUEHLAU, 'Schloßstraße', '5', 'Mühlau', '98765'),
  house(north(MUEHLAU, 0.002), 'Schloßstraße', '5a', 'Mühlau', '98765'),
  house(north(MUEHLAU, 0.02), 'Käthe-Müller-Straße', '8'),
  boundary(MUEHLAU, 'Mühlau'),

  at(
    { lat: 27, lng: -81 },
    { place: 'town', name: 'Sunhaven', 'addr:state': 'FL' }
  ),
  at(PORTVILLE, { place: 'town', name: 'Portville', 'addr:state': 'MD' }),
  house(PORTVILLE, 'East Pratt Street', '1200', 'Portville', '21999'),
  house(
    north(PORTVILLE, 0.004),
    'North 5th Avenue',
    '21999',
    'Portville',
    '21999'
  ),

  road(FLEET_AND_WOLFE, 'Fleet Street'),
  house(east(FLEET_AND_WOLFE, 0.001), 'Fleet Street', '2', 'Portville'),
  house(east(FLEET_AND_WOLFE, 0.008), 'Fleet Street', '19', 'Portville'),
  road(east(FLEET_AND_WOLFE, -0.01), 'South Wolfe Street'),
  house(
    east(FLEET_AND_WOLFE, -0.002),
    'South Wolfe Street',
    '601',
    'Portville',
    '21998'
  ),
  house(
    north(PORTVILLE, 0.002),
    'North Wolfe Street',
    '615',
    'Portville',
    '21999'
  ),
  house(north(PORTVILLE, 0.006), '45th Street', '500', 'Portville'),
  house(north(PORTVILLE, 0.008), 'Thirteenth Street', '7', 'Portville'),

  house({ lat: 50.8, lng: 4.4 }, 'Rue Verte - Groenstraat', '6'),
  house({ lat: 47.01, lng: 2 }, 'Rue du 8 Mai 1945', '3', 'Saint-Aubin'),
  house({ lat: 52.11, lng: 5.5 }, '2e Dwarsweg', '4bsA', 'Oudewijk'),
  house({ lat: 27, lng: -81 }, 'Palm Drive', '9', 'Sunhaven', '33999'),
  house(BORGONE, 'Via Giuseppe Garibaldi', '4', 'Borgone'),
  house({ lat: 47, lng: 2 }, "Rue de l'Église", '12 bis', 'Saint-Aubin'),
  house({ lat: 52, lng: 20 }, 'Adama Mickiewicza', '7', 'Łąkowo', '99-100'),
  house({ lat: 52.1, lng: 5.5 }, 'Kerkstraat', '10', 'Oudewijk', '3999 AB'),
  house({ lat: 42.5, lng: 25 }, 'улица Липа', '3', 'Горово'),
];
