// The reload that comes next, with what to load.
import { t, type ListedReload } from '@vanward/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { reloadOrBreakWords } from '../../../../helpers/words/reloadWords';
import { AppText, IconTile } from '../../../../components/ui';
import { useMember, useOrganisation } from '../../../../hooks/useMembership';
import { space } from '../../../../theme/tokens';
import type { Stop } from '../../parts/useMyDay';
import NextCard from '../stops/NextCard';
import GoodsList from './GoodsList';

interface NextReloadCardProps {
  reload: ListedReload;
  /** All of the day's. */
  stops: Stop[];
  children: ReactNode;
}

export default function NextReloadCard({
  reload,
  stops,
  children,
}: NextReloadCardProps) {
  const { icon, title, detail, time } = reloadOrBreakWords(
    reload,
    useMember(),
    useOrganisation()
  );
  return (
    <NextCard>
      <View style={styles.heading}>
        <IconTile icon={icon} tone="info" />
        <View style={styles.titles}>
          <AppText variant="title" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="label" weight={600} tone="info">
            {t('Next', { context: 'stop' })}
            {!!time && ` · ${t('Expected {time}', { time })}`}
          </AppText>
        </View>
      </View>
      <AppText variant="lead">{detail}</AppText>
      {children}
      <GoodsList reload={reload} stops={stops} />
    </NextCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  titles: { flex: 1 },
});
