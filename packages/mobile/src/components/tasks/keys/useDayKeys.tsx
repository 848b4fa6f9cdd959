// The keys that work anywhere on Dispatch and Calendar, and the sheet that lists them with a screen's own.
import { useNavigation } from '@react-navigation/native';
import { addDays, t } from '@vanward/shared';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState } from 'react';
import { isBareKey } from '../../../helpers/keys/isBareKey';
import { useScreenKeys } from '../../../hooks/useScreenKeys';
import type { DispatcherNavigation } from '../../../navigation/dispatcherRoutes';
import { searchLabel } from '../../search/searchContext';
import { useTaskActions } from '../taskActions';
import { useBoardChanges } from '../useBoardChanges';
import KeysSheet, { type Shortcut } from './KeysSheet';

type Command = [key: string, effect: string, run: () => void];

export interface ScreenShortcuts {
  anywhere: Shortcut[];
  onTask: Shortcut[];
}

interface DayKeys {
  date: string;
  week?: boolean;
  onDateChange: (date: string) => void;
  /** The screen's own, which it listens for itself. */
  listed: ScreenShortcuts;
}

export function useDayKeys({ date, week, onDateChange, listed }: DayKeys) {
  const navigation = useNavigation<DispatcherNavigation>();
  const { today } = useTaskActions();
  const { undo } = useBoardChanges();
  const [showing, setShowing] = useState(false);
  const days = week ? 7 : 1;
  const showKeys = {
    label: t('Keyboard shortcuts'),
    icon: Keyboard,
    onPress: () => setShowing(true),
  };
  const commands: Command[] = [
    ['N', t('New task'), () => navigation.navigate('NewTask', { date })],
    [
      'I',
      t('Import', { context: 'verb' }),
      () => navigation.navigate('Import', { date }),
    ],
    ['P', t('Plan day'), () => navigation.navigate('PlanDay', { date })],
    [
      'J',
      week ? t('Next week') : t('Next day'),
      () => onDateChange(addDays(date, days)),
    ],
    [
      'K',
      week ? t('Previous week') : t('Previous day'),
      () => onDateChange(addDays(date, -days)),
    ],
    ['T', t('Today'), () => onDateChange(today)],
    ['?', t('These shortcuts'), showKeys.onPress],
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

  const withControl = (key: string) => t('Ctrl + {key} or ⌘ {key}', { key });
  const anywhere: Shortcut[] = [
    ...commands.map(([key, effect]): Shortcut => [key, effect]),
    ...listed.anywhere,
    [withControl('K'), searchLabel()],
    [withControl('Z'), t('Undo')],
  ];
  const onTask: Shortcut[] = [
    ...listed.onTask,
    ['A', t('Choose its driver')],
    ['M', t('Change its day or time')],
  ];
  const groups = [
    {
      heading: t('Anywhere', { context: 'on the screen' }),
      shortcuts: anywhere,
    },
    { heading: t('On a task'), shortcuts: onTask },
  ];
  return {
    showKeys,
    keysSheet: showing && (
      <KeysSheet groups={groups} onClose={() => setShowing(false)} />
    ),
  };
}
