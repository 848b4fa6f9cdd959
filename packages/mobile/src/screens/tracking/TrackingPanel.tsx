// Who is coming, when, where to, and how far things have got.
import { formatSlot, formatWindow, isOpen, MESSAGES, t } from '@vanward/shared';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, Card, Divider, ListRow } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { space, TIGHT_GROWTH } from '../../theme/tokens';
import FirmHeader from './FirmHeader';
import NoteSheet from './NoteSheet';
import OptOutButton from './OptOutButton';
import ProofSections from './ProofSections';
import RatingCard from './RatingCard';
import StageBar from './StageBar';
import TrackingColumn from './TrackingColumn';
import type { TrackingProps } from './trackingProps';
import { describeTracking, progressOf, workTitles } from './trackingWords';

interface TrackingPanelProps extends TrackingProps {
  /** The last attempt to read it again failed. */
  outdated: boolean;
}

export default function TrackingPanel({
  outdated,
  ...link
}: TrackingPanelProps) {
  const { tracking } = link;
  const {
    type,
    state,
    timezone,
    estimated,
    arrivalAt,
    slot,
    clientNote,
    takesAnswers,
  } = tracking;
  const [noting, setNoting] = useState(false);
  const { headline, detail } = describeTracking(tracking, useNow());
  const window = slot
    ? formatSlot(slot, timezone)
    : formatWindow(tracking, timezone);
  const progress = progressOf(tracking);

  return (
    <TrackingColumn>
      {outdated && <Banner tone="progress" message={MESSAGES.offline()} />}
      <FirmHeader {...link} />
      <Divider />
      <View aria-live="polite" style={styles.headline}>
        <AppText
          variant="label"
          tone="neutral"
          maxFontSizeMultiplier={TIGHT_GROWTH}
        >
          {workTitles()[type]}
        </AppText>
        <AppText variant="display" level={1}>
          {headline}
        </AppText>
        <AppText variant="lead" weight={400} tone="neutral">
          {detail}
        </AppText>
        {estimated && !!arrivalAt && (
          <AppText variant="detail" tone="neutral">
            {t('A rough estimate, from straight-line distances.')}
          </AppText>
        )}
      </View>
      {tracking.runningLate && (
        <Banner
          tone="progress"
          icon={Clock}
          message={t('Sorry, we are running late')}
        />
      )}
      {tracking.secondTry && isOpen(state) && progress && (
        <Banner
          message={t(
            'The last visit could not be completed, so a new one is booked'
          )}
        />
      )}
      {progress && <StageBar {...progress} />}
      {takesAnswers && state === 'completed' && <RatingCard {...link} />}
      <ProofSections {...link} />
      <Card rows>
        <ListRow icon={MapPin} title={tracking.address} />
        {window && progress && isOpen(state) && (
          <ListRow icon={Clock} title={window} value={t('Your time slot')} />
        )}
        {takesAnswers && progress && isOpen(state) && (
          <ListRow
            icon={MessageSquareText}
            title={
              clientNote
                ? t('Your note for the driver')
                : t('Leave a note for the driver')
            }
            detail={clientNote}
            onPress={() => setNoting(true)}
          />
        )}
      </Card>
      <OptOutButton token={link.token} />
      {noting && <NoteSheet {...link} onClose={() => setNoting(false)} />}
    </TrackingColumn>
  );
}

const styles = StyleSheet.create({ headline: { gap: space.xs } });
