// The timeline in its frame: under the map on a desk, and in place of the list on a phone.
import { t } from '@vanward/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import List from 'lucide-react-native/icons/list';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/ui';
import { useToastsAbove } from '../../../components/ui/overlays/toastFloor';
import { useWide } from '../../../hooks/useWide';
import { useAppDispatch } from '../../../store/hooks';
import {
  timelineSized,
  type PreferencesState,
} from '../../../store/preferencesSlice';
import { usePanelWidth } from '../../../theme/textScale';
import { useTheme } from '../../../theme/useTheme';
import DayTimeline, { type DayTimelineProps } from './DayTimeline';
import { HOURS_HEIGHT } from './TimelineHeader';
import { useDeskHeight } from './useDeskHeight';

interface TimelinePanelProps extends Omit<
  DayTimelineProps,
  'tools' | 'narrow'
> {
  onShowList: () => void;
}

/** In less, the names would leave too little for the hours. */
const NAMES_FROM = 600;

export default function TimelinePanel({
  onShowList,
  ...timeline
}: TimelinePanelProps) {
  const { colours } = useTheme();
  const dispatch = useAppDispatch();
  const { size, height, canGrow } = useDeskHeight(timeline.lanes.length);
  useToastsAbove(height);
  const namesFrom = usePanelWidth(NAMES_FROM);
  const [width, setWidth] = useState(Infinity);
  const narrow = width < namesFrom && size !== 'hidden';
  // It is measured only once the list beside it has been shown, which comes first.
  const drawn = width < Infinity;
  const resize = (to: PreferencesState['timeline']) => () =>
    dispatch(timelineSized(to));

  if (!useWide()) {
    const toList = (
      <Button
        variant="plain"
        icon={List}
        label={t('Show the list')}
        onPress={onShowList}
      />
    );
    return <DayTimeline {...timeline} narrow tools={toList} />;
  }
  if (height === 0) return null;

  const tall = size === 'tall';
  const tools = (
    <>
      <IconButton
        icon={ChevronDown}
        label={t('Hide the timeline')}
        onPress={resize('hidden')}
      />
      {canGrow && (
        <IconButton
          icon={tall ? FoldVertical : UnfoldVertical}
          label={tall ? t('Show fewer drivers') : t('Show more drivers')}
          onPress={resize(tall ? 'usual' : 'tall')}
        />
      )}
    </>
  );
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
      style={[
        styles.panel,
        {
          height: height + (narrow ? HOURS_HEIGHT : 0),
          borderColor: colours.divider,
        },
      ]}
    >
      {size === 'hidden' ? (
        <Button
          variant="plain"
          icon={ChevronUp}
          label={t('Show the timeline')}
          onPress={resize('usual')}
          style={styles.show}
        />
      ) : (
        drawn && <DayTimeline {...timeline} narrow={narrow} tools={tools} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopWidth: StyleSheet.hairlineWidth },
  show: { alignSelf: 'flex-start' },
});
