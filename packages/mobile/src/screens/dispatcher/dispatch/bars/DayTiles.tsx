// The day in four figures, each of which is also a filter.
import { formatCount, t } from '@vanward/shared';
import { StatRow, StatTile } from '../../../../components/ui';
import type { Day } from '../day/buildDay';
import { bySubject, inState, type StateFilter } from '../day/filters';
import { useCramped } from '../list/useCramped';

interface DayTilesProps {
  day: Day;
  value: StateFilter | null;
  onChange: (state: StateFilter | null) => void;
}

export const tileLabels = () =>
  new Map<StateFilter, string>([
    ['unassigned', t('Unassigned')],
    ['to_do', t('To do')],
    ['completed', t('Completed', { context: 'count' })],
    ['attention', t('Attention')],
  ]);

export default function DayTiles({ day, value, onChange }: DayTilesProps) {
  const cramped = useCramped();
  const tiles = [...tileLabels()].map(([state, label]) => {
    const attention = state === 'attention';
    const { length } = attention
      ? bySubject(day.concerns)
      : day.tasks.filter(inState(state, day));
    return (
      <StatTile
        key={state}
        label={label}
        value={formatCount(length)}
        tone={attention && length > 0 ? 'trouble' : undefined}
        selected={value === state}
        onPress={() => onChange(value === state ? null : state)}
      />
    );
  });
  const lines = cramped ? [tiles.slice(0, 2), tiles.slice(2)] : [tiles];
  return lines.map((line, index) => <StatRow key={index}>{line}</StatRow>);
}
