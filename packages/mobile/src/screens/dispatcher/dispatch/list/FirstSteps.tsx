// Leads a new organisation to its first optimised route.
import { useNavigation } from '@react-navigation/native';
import {
  analyticsApi,
  dateIn,
  DAY_MS,
  OPTIMISE_MAX_TASKS,
  OPTIMISE_MIN_TASKS,
  t,
  toMillis,
  type Task,
} from '@vanward/shared';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { AppIcon, Card, ListRow } from '../../../../components/ui';
import { useApiQuery } from '../../../../hooks/server/useApiQuery';
import { useMember, useOrganisation } from '../../../../hooks/useMembership';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';
import { space } from '../../../../theme/tokens';
import InviteSheet from '../../team/invites/InviteSheet';
import type { Day } from '../day/buildDay';

interface FirstStepsProps {
  day: Day;
  date: string;
  nowMs: number;
}

interface Step {
  title: string;
  detail: string;
  done?: boolean;
  onPress?: () => void;
}

const NEW_FOR_MS = 3 * DAY_MS;

const isUnassigned = ({ state }: Task) => state === 'unassigned';

/** Too many tasks wait to be dragged onto one route and optimised. */
export const needsPlan = (tasks: readonly Task[]) =>
  tasks.filter(isUnassigned).length > OPTIMISE_MAX_TASKS;

export default function FirstSteps({
  day: { groups, tasks },
  date,
  nowMs,
}: FirstStepsProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const { createdAt, timezone } = useOrganisation();
  const routes = groups.filter(group => group.driver);
  const settledIn =
    routes.length > 0 && nowMs - toMillis(createdAt) > NEW_FOR_MS;
  const isPlanned =
    routes.filter(route => route.tasks.length >= OPTIMISE_MIN_TASKS).length >
      1 ||
    (tasks.length > OPTIMISE_MAX_TASKS && !tasks.some(isUnassigned));
  const underWay =
    isPlanned ||
    routes.some(({ route }) => route?.optimisedAt) ||
    tasks.some(task => task.state === 'completed');
  const isAdmin = useMember().role === 'admin';
  const [inviting, setInviting] = useState(false);
  const soFar = {
    from: dateIn(createdAt, timezone),
    to: dateIn(nowMs, timezone),
  };
  // An empty day does not show whether the firm has driven on another.
  const mayHaveWorked =
    !settledIn && !underWay && routes.length > 0 && date !== soFar.from;
  const worked = useApiQuery(
    analyticsApi.totals,
    mayHaveWorked ? { query: soFar } : null
  ).data?.totals;
  if (settledIn || underWay || (mayHaveWorked && worked?.visits !== 0))
    return null;

  const setUp: Step[] = [
    {
      title: t('Invite a driver'),
      detail: isAdmin
        ? t('You can plan their route before they sign in.')
        : t('Ask an admin to invite one.'),
      done: routes.length > 0,
      onPress: isAdmin ? () => setInviting(true) : undefined,
    },
    {
      title: t('Add a few tasks'),
      detail: t('Type an address, or import a spreadsheet.'),
      done: tasks.length >= OPTIMISE_MIN_TASKS,
      onPress: () => navigation.navigate('NewTask', { date }),
    },
  ];
  const byHand: Step[] = [
    {
      title: t('Drag them onto the driver'),
      detail: t('They reach the driver’s phone at once.'),
      done: routes.some(route => route.tasks.length >= OPTIMISE_MIN_TASKS),
    },
    {
      title: t('Press Optimise'),
      detail: t('The stops are put in the best order.'),
    },
  ];
  const byPlan: Step = {
    title: t('Plan the day'),
    detail: t('The tasks are shared out and put in the best order.'),
    onPress: () => navigation.navigate('PlanDay', { date }),
  };
  const steps = setUp.concat(needsPlan(tasks) ? byPlan : byHand);
  return (
    <View style={styles.steps}>
      <ScreenSection title={t('Your first route')}>
        <Card rows>
          {steps.map(({ title, detail, done, onPress }) => (
            <ListRow
              key={title}
              leading={
                <AppIcon
                  icon={done ? CircleCheck : Circle}
                  tone={done ? 'success' : 'neutral'}
                />
              }
              title={title}
              {...(done
                ? { value: t('Done', { context: 'state' }) }
                : { detail, onPress })}
            />
          ))}
        </Card>
      </ScreenSection>
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ steps: { padding: space.l } });
