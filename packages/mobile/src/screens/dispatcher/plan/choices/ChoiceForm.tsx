// The day, the tasks, the goal and the drivers of a plan.
import { t } from '@vanward/shared';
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

const goalOptions = () =>
  [
    { value: 'even_work', label: t('Evenly shared work') },
    { value: 'least_driving', label: t('Least driving') },
  ] as const;

const choiceNotes = () => ({
  unassigned: t('Fits them in between the stops that drivers already have.'),
  open: t(
    'Shares everything out afresh. Started and locked tasks stay with their drivers.'
  ),
  even_work: t('Everyone gets about the same hours, on short routes.'),
  least_driving: t(
    'The least time on the road, even if some drivers do more than others.'
  ),
});

export default function ChoiceForm({ choices, onDateChange }: ChoiceFormProps) {
  const today = useToday();
  const { live, drivers, request, counts, hasWork, hasAssigned } = choices;
  const scopes = [
    {
      value: 'unassigned',
      label: t('Unassigned ({count, number})', { count: counts.unassigned }),
    },
    {
      value: 'open',
      label: t('Everything open ({count, number})', { count: counts.open }),
    },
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
            {hasAssigned && (
              <ScreenSection
                title={t('Tasks')}
                note={choiceNotes()[request.scope]}
              >
                <PillGroup
                  label={t('Tasks to plan')}
                  options={scopes}
                  value={request.scope}
                  onChange={choices.setScope}
                />
              </ScreenSection>
            )}
            {drivers.length > 1 && (
              <ScreenSection
                title={t('Goal')}
                note={choiceNotes()[request.goal]}
              >
                <PillGroup
                  label={t('Goal')}
                  options={goalOptions()}
                  value={request.goal}
                  onChange={choices.setGoal}
                />
              </ScreenSection>
            )}
            <ScreenSection
              title={t('Drivers')}
              note={t(
                'Hours, days off, limits, skills and start places are set in Team.'
              )}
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
