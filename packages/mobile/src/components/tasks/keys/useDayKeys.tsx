// The keys that work anywhere on Dispatch and Calendar, and the sheet that lists them with a screen's own.
import { useNavigation } from '@react-navigation/native';
import { addDays } from '@vanward/shared';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { isBareKey } from '../../../helpers/keys/isBareKey';
import { useScreenKeys } from '../../../hooks/useScreenKeys';
import type { DispatcherNavigation } from '../../../navigation/dispatcherRoutes';
import { searchLabel } from '../../search/searchContext';
import { useTaskActions } from '../taskActions';
import { useBoardChanges } from '../useBoardChanges';
import KeysSheet, { type Shortcuts } from './KeysSheet';

type Command = [key: string, effect: string, run: () => void];

interface DayKeys {
  date: string;
  week?: boolean;
  onDateChange: (date: string) => void;
  /** The screen's own, which it listens for itself. */
  listed: { anywhere?: Shortcuts; onTask: Shortcuts };
}

export function useDayKeys({ date, week, onDateChange, listed }: DayKeys) {
  const navigation = useNavigation<DispatcherNavigation>();
  const { today } = useTaskActions();
  const { undo } = useBoardChanges();
  const [showing, setShowing] = useState(false);
  const days = week ? 7 : 1;
  const showKeys = {
    label: 'Keyboard shortcuts',
    icon: Keyboard,
    onPress: () => setShowing(true),
  };
  const commands: Command[] = [
    ['N', 'New task', () => navigation.navigate('NewTask', { date })],
    ['I', 'Import', () => navigation.navigate('Import', { date })],
    ['P', 'Plan day', () => navigation.navigate('PlanDay', { date })],
    [
      'J',
      week ? 'Next week' : 'Next day',
      () => onDateChange(addDays(date, days)),
    ],
    [
      'K',
      week ? 'Previous week' : 'Previous day',
      () => onDateChange(addDays(date, -days)),
    ],
    ['T', 'Today', () => onDateChange(today)],
    ['?', 'These shortcuts', showKeys.onPress],
  ];

  useScreenKeys(event => {
    const undoing =
      event.key === 'z' && (event.ctrlKey || event.metaKey) && !event.shiftKey;
    const run = undoing
      ? undo
      : commands.find(([key]) => isBareKey(event, key.toLowerCase()))?.[2];
    if (!run) return;
    event.preventDefault();
    // A key that is held down acts only once.
    if (!event.repeat) void run();
  });

  const groups = {
    Anywhere: {
      ...Object.fromEntries(commands.map(([key, effect]) => [key, effect])),
      ...listed.anywhere,
      'Ctrl + K or ⌘ K': searchLabel(),
      'Ctrl + Z or ⌘ Z': 'Undo',
    },
    'On a task': {
      ...listed.onTask,
      A: 'Choose its driver',
      M: 'Change its day or time',
    },
  };
  return {
    showKeys,
    keysSheet: showing && (
      <KeysSheet groups={groups} onClose={() => setShowing(false)} />
    ),
  };
}
