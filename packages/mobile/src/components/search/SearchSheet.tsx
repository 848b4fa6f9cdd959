// The search of every day: a box with its results, over the whole of a phone and near the top of a desk.
import { MAX_SEARCH_LENGTH, t, type Task } from '@vanward/shared';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from '../../helpers/clamp';
import { ARROW_STEPS } from '../../helpers/keys/arrowSteps';
import { useWide } from '../../hooks/useWide';
import { usePanelWidth } from '../../theme/textScale';
import { radius, shadows, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { comboboxProps } from '../forms/SuggestionList';
import { Button, Divider, IconButton, SearchField } from '../ui';
import ModalLayer from '../ui/overlays/ModalLayer';
import { useAfterDismissal } from '../ui/overlays/useAfterDismissal';
import { searchLabel } from './searchContext';
import SearchResults from './SearchResults';
import { useTaskSearch } from './useTaskSearch';

interface SearchSheetProps {
  initialQuery: string;
  onOpenTask: (taskId: string) => void;
  onClose: (query: string) => void;
}

export default function SearchSheet({
  initialQuery,
  onOpenTask,
  onClose,
}: SearchSheetProps) {
  const { colours } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const wide = useWide();
  const maxWidth = usePanelWidth(720);
  const id = useId();
  const { modalProps, dismissThen } = useAfterDismissal();
  const [text, setText] = useState(initialQuery);
  const [activeId, setActiveId] = useState<string>();
  const [submitted, setSubmitted] = useState(false);
  const search = useTaskSearch(text);
  const tasks = (!search.error && search.tasks) || [];
  const activeIndex = Math.max(
    0,
    tasks.findIndex(task => task.id === activeId)
  );

  const close = () => onClose(text);
  const closing = { label: t('Close', { context: 'verb' }), onPress: close };
  const openTask = (task: Task) =>
    dismissThen(() => {
      close();
      onOpenTask(task.id);
    });

  // A barcode scanner presses Enter before the answer is in.
  const chosen = submitted && search.isCurrent && tasks[activeIndex];
  const openChosen = useEffectEvent(openTask);
  useEffect(() => {
    if (chosen) openChosen(chosen);
  }, [chosen]);

  const handleChangeText = (typed: string) => {
    setText(typed);
    setActiveId(undefined);
    setSubmitted(false);
  };
  const handleKeyPress = (event: TextInputKeyPressEvent) => {
    const { key } = event.nativeEvent;
    if (key === 'Escape') close();
    const step = ARROW_STEPS[key];
    if (!step) return;
    event.preventDefault();
    setActiveId(tasks[clamp(activeIndex + step, 0, tasks.length - 1)]?.id);
  };

  return (
    <ModalLayer
      label={searchLabel()}
      {...modalProps}
      onClose={close}
      style={wide && styles.nearTop}
    >
      <View
        style={[
          { backgroundColor: colours.card },
          wide
            ? [styles.dialog, { maxWidth }]
            : [
                styles.page,
                {
                  paddingTop: top,
                  paddingBottom: bottom,
                  paddingLeft: left,
                  paddingRight: right,
                },
              ],
        ]}
      >
        <View
          style={[styles.bar, wide ? styles.closeAtEnd : styles.closeAtStart]}
        >
          {!wide && <IconButton icon={ArrowLeft} {...closing} />}
          <View style={styles.field}>
            <SearchField
              {...comboboxProps(id, tasks.length > 0, activeIndex)}
              // A phone's return key only puts its keyboard away.
              {...(wide && {
                blurOnSubmit: false,
                onSubmitEditing: () => setSubmitted(true),
              })}
              autoFocus
              selectTextOnFocus
              label={searchLabel()}
              maxLength={MAX_SEARCH_LENGTH}
              value={text}
              onChangeText={handleChangeText}
              onKeyPress={handleKeyPress}
            />
          </View>
          {wide && <Button variant="plain" {...closing} />}
        </View>
        <Divider />
        <SearchResults
          id={id}
          search={search}
          typed={text.trim() !== ''}
          activeIndex={wide ? activeIndex : -1}
          onChoose={openTask}
        />
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  nearTop: { alignItems: 'center', padding: space.xxl, paddingVertical: 72 },
  dialog: {
    ...shadows.overlay,
    flexShrink: 1,
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.sheet,
  },
  page: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.m,
  },
  closeAtStart: { paddingLeft: space.xs },
  closeAtEnd: { paddingRight: space.xs },
  field: { flex: 1 },
});
