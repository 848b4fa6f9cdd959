// The day, the tasks, the goal and the drivers of a plan.
import { formatCount } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import MapScrollView from '../../../../components/layout/map/MapScrollView';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { DateStepper, PillGroup } from '../../../../components/ui';
import { useToday } from '../../../../hooks/useNow';
import { GUTTER, space } from '../../../../theme/tokens';
import DriverChecklist from './DriverChecklist';
import NothingToPlan from './NothingToPlan';
import type { Choices } from './useChoices';

interface ChoiceFormProps {
  choices: Choices;
  onDateChange: (date: string) => void;
}

const GOALS = [
  { value: 'even_work', label: 'Evenly shared work' },
  { value: 'least_driving', label: 'Least driving' },
] as const;

const NOTES = {
  unassigned: 'Fits them in between the stops that drivers already have.',
  open: 'Shares everything out afresh. Started and locked tasks stay with their drivers.',
  even_work: 'Everyone gets about the same hours, on short routes.',
  least_driving:
    'The least time on the road, even if some drivers do more than others.',
};

export default function ChoiceForm({ choices, onDateChange }: ChoiceFormProps) {
  const today = useToday();
  const { live, drivers, request, counts, hasWork } = choices;
  const scopes = [
    {
      value: 'unassigned',
      label: `Unassigned (${formatCount(counts.unassigned)})`,
    },
    { value: 'open', label: `Everything open (${formatCount(counts.open)})` },
  ] as const;

  return (
    <MapScrollView>
      <View style={styles.form}>
        <DateStepper
          value={request.date}
          today={today}
          onChange={onDateChange}
        />
        {live.loaded && drivers.length > 0 && hasWork ? (
          <>
            <ScreenSection title="Tasks" note={NOTES[request.scope]}>
              <PillGroup
                label="Tasks to plan"
                options={scopes}
                value={request.scope}
                onChange={choices.setScope}
              />
            </ScreenSection>
            <ScreenSection title="Goal" note={NOTES[request.goal]}>
              <PillGroup
                label="Goal"
                options={GOALS}
                value={request.goal}
                onChange={choices.setGoal}
              />
            </ScreenSection>
            <ScreenSection
              title="Drivers"
              note="Hours, days off, limits, skills and start places are set in Team."
            >
              <DriverChecklist
                date={request.date}
                drivers={drivers}
                absent={choices.absent}
                chosenIds={choices.chosenIds}
                onChange={choices.setChosen}
              />
            </ScreenSection>
          </>
        ) : (
          <NothingToPlan choices={choices} />
        )}
      </View>
    </MapScrollView>
  );
}

const styles = StyleSheet.create({
  form: { gap: GUTTER, padding: GUTTER, paddingTop: space.m },
});
