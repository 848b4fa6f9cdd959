// Made-up names for the sample town.
import type { Tags } from '@vanward/region';
import type { Bank } from './ground';

export const TOWN_NAME = 'Sampleford';
export const RIVER_NAME = 'River Lode';

const list = (names: string) => names.trim().split(/,\s*/);

/** From east to west; the first and last follow the river. */
export const SPOKE_NAMES: Record<Bank, string[]> = {
  1: list('East Quay, Station Road, High Street, Castle Road, West Quay'),
  [-1]: list('Wharf Road, Foundry Road, Bridge Street, Abbey Road, Mill Lane'),
};

/** From the centre outwards. */
export const RING_NAMES: Record<Bank, string[]> = {
  1: list('Market Street, Victoria Avenue, Northern Way, Heath Lane'),
  [-1]: list('Church Street, Albert Avenue, Southern Way, Marsh Lane'),
};

export const BRIDGE_NAMES = list(
  'Town Bridge, Station Bridge, Castle Bridge, East Bridge, West Bridge'
);

/** The inner four from east to west, then the outer four. */
export const DISTRICT_NAMES: Record<Bank, string[]> = {
  1: list(`Eastgate, Kingsmead, Castle Hill, Westbourne,
    Ferry End, Northfield, Highwood, Larkrise`),
  [-1]: list(`The Wharves, Southbank, Abbeyfields, Millbrook,
    Foundry Estate, Oakley, Fernhill, Watermead`),
};

const STEMS = list(`Acacia, Alder, Alma, Ash, Aspen, Baker, Barley, Beacon,
  Beech, Birch, Bishop, Bramble, Brewery, Brook, Canal, Cedar, Chapel, Cherry,
  Chestnut, Clarence, Clover, College, Cooper, Cromwell, Crown, Drover, Elm,
  Falcon, Fletcher, Forge, Foxglove, Garden, Glebe, Granary, Grange, Harvest,
  Hawthorn, Hazel, Heron, Holly, Ivy, Jubilee, Juniper, Kestrel, Laurel,
  Lavender, Linden, Manor, Maple, Mason, Meadow, Mulberry, Nelson, Nightingale,
  Oak, Orchard, Poplar, Primrose, Priory, Quarry, Queen, Rectory, Regent, Rowan,
  Saddler, School, Spring, Sycamore, Tanner, Thistle, Union, Walnut, Weaver,
  Wellington, Willow, Windmill, Wren, Yew, York`);
const ENDINGS = list('Street, Road, Lane, Avenue, Grove, Drive, Terrace, Row');

/** The two lists' lengths share no factor, so 632 names pass before one repeats. */
export const streetName = (index: number) =>
  `${STEMS[(index * 31) % STEMS.length]} ${ENDINGS[index % ENDINGS.length]}`;

export const BUSINESSES: Tags[] = [
  { name: 'Town Hall', amenity: 'townhall' },
  { name: 'Sampleford Library', amenity: 'library' },
  { name: 'The Golden Crust', shop: 'bakery' },
  { name: 'Lode Pharmacy', amenity: 'pharmacy' },
  { name: 'The Ferryman', amenity: 'pub' },
  { name: 'Petal and Stem', shop: 'florist' },
  { name: 'Riverside Hotel', tourism: 'hotel' },
  { name: 'Copper Kettle Café', amenity: 'cafe' },
  { name: 'Dog Ear Books', shop: 'books' },
  { name: 'Corn Exchange Theatre', amenity: 'theatre' },
  { name: 'Nuts and Bolts Hardware', shop: 'hardware' },
  { name: 'The Olive Branch', amenity: 'restaurant' },
  { name: 'Sampleford Museum', tourism: 'museum' },
  { name: 'Freewheel Cycles', shop: 'bicycle' },
  { name: 'Full Basket Supermarket', shop: 'supermarket' },
  { name: 'Bright Smile Dental', amenity: 'dentist' },
  { name: 'Four Paws Vets', amenity: 'veterinary' },
  { name: 'Lode Valley School', amenity: 'school' },
  { name: 'Sampleford Leisure Centre', leisure: 'sports_centre' },
  { name: 'Sampleford General Hospital', amenity: 'hospital' },
];
