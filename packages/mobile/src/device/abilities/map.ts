// What a map shows. Keep arrays' identity between renders: maps redraw on change.

export interface MapPoint {
  lat: number;
  lng: number;
}

export interface MapMarker extends MapPoint {
  colour: string;
  /** Read aloud, and shown on hover. */
  title: string;
}

export interface MapPin extends MapMarker {
  id: string;
  /** The stop's number, or empty. */
  label: string;
  /** `doubtful` marks an address that was only roughly found. */
  look?: 'open' | 'done' | 'failed' | 'doubtful';
}

export interface MapDriver extends MapMarker {
  id: string;
  /** Without them, the mark shows a van. */
  initials?: string;
  stale: boolean;
}

interface MapDepot extends MapPoint {
  id: string;
  name: string;
}

export interface MapLine {
  id: string;
  /** A route is the way ahead; a trail, drawn thinner, is where a van has been. */
  kind: 'route' | 'trail';
  colour: string;
  points: readonly MapPoint[];
  /** Drawn dashed. */
  estimated?: boolean;
}

export interface MapInsets {
  top?: number;
  right?: number;
  bottom?: number;
  left?: number;
}

export interface Pixel {
  x: number;
  y: number;
}

/** Lets pins be carried off the map. Each spot is in the window. */
export interface PinDrag {
  canLift: (id: string) => boolean;
  onLift: (id: string, spot: Pixel) => void;
  onMove: (spot: Pixel) => void;
  /** Without a spot, the drag was interrupted. */
  onRelease: (spot: Pixel | null) => void;
}

/** Fills its parent. */
export interface MapViewProps {
  accessibilityLabel: string;
  pins?: readonly MapPin[];
  drivers?: readonly MapDriver[];
  depots?: readonly MapDepot[];
  lines?: readonly MapLine[];
  selectedIds?: readonly string[];
  /** The pins that keep their numbers where a crowd turns the rest into dots. */
  featuredIds?: readonly string[];
  hoveredId?: string | null;
  /** Frames the points once for each key, as soon as there are any. */
  fit?: { key: string; points: readonly MapPoint[] };
  /** Centres on the point whenever its coordinates change. */
  focus?: MapPoint | null;
  /** Edges covered by a sheet or bar, which `fit` and `focus` keep clear of. */
  insets?: MapInsets;
  /** The far corner of a card over the top left, from under which a lone selected pin is moved. */
  cardCorner?: Pixel;
  pinDrag?: PinDrag;
  /** While it is given, a drag draws a loop and does not move the map. It gets the pins inside. */
  onLasso?: (ids: string[]) => void;
  draggablePin?: MapMarker | null;
  onPinDragEnd?: (point: MapPoint) => void;
  onPinPress?: (id: string) => void;
  onPinHover?: (id: string | null) => void;
  onDriverPress?: (id: string) => void;
  onMapPress?: (point: MapPoint) => void;
}
