// A day's clients, grouped by whether they are yet to be told.
import { formatCount, t, type SlotOffer } from '@vanward/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Divider,
  EmptyState,
  ErrorState,
  LoadingState,
} from '../../../components/ui';
import { GUTTER, space, TARGET } from '../../../theme/tokens';
import OfferRow from './OfferRow';
import type { Telling } from './useTelling';

interface OfferListProps {
  telling: Telling;
  header?: ReactElement;
}

const groupTitles = (): Record<SlotOffer['standing'], string> => ({
  to_tell: t('To tell'),
  bounced: t('Bounced'),
  no_time: t('No time to give'),
  no_contact: t('Cannot be sent a message'),
  opted_out: t('Opted out'),
  told: t('Told', { context: 'clients' }),
});

export default function OfferList({ telling, header }: OfferListProps) {
  const { data, error, refetch, ticked, unticked, tick } = telling;
  const sections = Object.entries(groupTitles())
    .map(([key, title]) => ({
      key,
      title,
      data: data?.offers.filter(({ standing }) => standing === key) ?? [],
    }))
    .filter(section => section.data.length > 0);

  function renderHeading({
    key,
    title,
    data: offers,
  }: (typeof sections)[number]) {
    const allTicked = ticked.length === offers.length;
    return (
      <View style={styles.heading}>
        <AppText variant="section" tone="neutral" level={2}>
          {`${title} · ${formatCount(offers.length)}`}
        </AppText>
        {key === 'to_tell' && offers.length > 1 && (
          <Button
            variant="plain"
            label={allTicked ? t('Untick all') : t('Tick all')}
            onPress={() =>
              tick(
                offers.map(offer => offer.taskId),
                !allTicked
              )
            }
          />
        )}
      </View>
    );
  }

  function renderEmpty() {
    if (data)
      return (
        <EmptyState
          icon={CalendarClock}
          title={t('No stops are waiting on this date')}
          message={t('Plan a day, and its clients can be told from here.')}
        />
      );
    return error ? (
      <ErrorState
        title={t('The slots could not be worked out')}
        error={error}
        onRetry={refetch}
      />
    ) : (
      <LoadingState />
    );
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={offer => offer.taskId}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmpty()}
      ItemSeparatorComponent={Divider}
      renderSectionHeader={({ section }) => renderHeading(section)}
      renderItem={({ item }) => (
        <OfferRow
          offer={item}
          ticked={!unticked.has(item.taskId)}
          onTick={wanted => tick([item.taskId], wanted)}
        />
      )}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 860,
    alignSelf: 'center',
    paddingBottom: space.xl,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: TARGET,
    marginTop: space.m,
    paddingLeft: GUTTER,
    paddingRight: space.xs,
  },
});
