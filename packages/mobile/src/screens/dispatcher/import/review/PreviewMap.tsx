// A pin for each previewed row, numbered as in the spreadsheet.
import { t } from '@vanward/shared';
import { useMemo } from 'react';
import { useDevice } from '../../../../device/DeviceProvider';
import type { MapInsets, MapPin } from '../../../../device/types';
import { lightTheme } from '../../../../theme/themes';
import { rowName } from '../importWords';
import { rowKey, type ReviewRow } from '../session/rowStanding';
import { STANDING_PINS, STANDING_TONES } from './standingLooks';

interface PreviewMapProps {
  rows: ReviewRow[];
  /** The pins are framed again when this changes. */
  view: string;
  insets: MapInsets;
  hovered: string | null;
  onOpen: (key: string) => void;
}

function pinOf(row: ReviewRow): MapPin | [] {
  const { lat, lng, title } = row.task;
  if (lat === undefined || lng === undefined) return [];
  return {
    id: rowKey(row),
    label: String(row.row),
    title: `${rowName(row)}, ${title}`,
    lat,
    lng,
    // A pin's label is white in both themes, so its fill stays dark.
    colour: lightTheme.tones[STANDING_TONES[row.standing]].text,
    look: STANDING_PINS[row.standing],
  };
}

export default function PreviewMap({
  rows,
  view,
  insets,
  hovered,
  onOpen,
}: PreviewMapProps) {
  const { MapView } = useDevice();
  const pins = useMemo(() => rows.flatMap(pinOf), [rows]);
  const fit = useMemo(() => {
    // One pin in the wrong country should not shrink the rest to a dot.
    const trusted = pins.filter(pin => pin.look !== 'doubtful');
    const points = trusted.length > pins.length / 2 ? trusted : pins;
    return { key: `${view} ${pins.length}`, points };
  }, [view, pins]);
  return (
    <MapView
      accessibilityLabel={t('Map of the rows')}
      pins={pins}
      fit={fit}
      insets={insets}
      hoveredId={hovered}
      onPinPress={onOpen}
    />
  );
}
