// Tell clients: shows the slot that each of a day's clients would get, and sends them with one press.
import { dateSchema, t } from '@vanward/shared';
import Send from 'lucide-react-native/icons/send';
import { ScrollView, StyleSheet, View } from 'react-native';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import { Button } from '../../../components/ui';
import { useLiveRange } from '../../../hooks/server/useLiveRange';
import { useToday } from '../../../hooks/useNow';
import { useWide } from '../../../hooks/useWide';
import type { DispatcherScreenProps } from '../../../navigation/dispatcherRoutes';
import { usePanelWidth } from '../../../theme/textScale';
import { useTheme } from '../../../theme/useTheme';
import OfferList from './OfferList';
import SlotChoices from './SlotChoices';
import { useTelling, type Telling } from './useTelling';

function mainAction(
  { data, chosen, busy, send }: Telling,
  onLeave: () => void
) {
  if (data?.offers.every(({ standing }) => standing !== 'to_tell'))
    return { label: t('Go to Dispatch'), onPress: onLeave };
  const label = chosen.length
    ? t('{count, plural, one {Tell # client} other {Tell # clients}}', {
        count: chosen.length,
      })
    : t('Tell clients');
  return { label, icon: Send, busy, disabled: !chosen.length, onPress: send };
}

export default function TellClientsScreen({
  navigation,
  route,
}: DispatcherScreenProps<'TellClients'>) {
  const { colours } = useTheme();
  const wide = useWide();
  const width = usePanelWidth(400);
  const today = useToday();
  const date = dateSchema.safeParse(route.params?.date).data ?? today;
  useLiveRange(date);
  const telling = useTelling(date);

  const handleLeave = () =>
    navigation.popTo('Tabs', {
      screen: 'Dispatch',
      params: { date: date === today ? undefined : date },
    });
  const choices = (
    <SlotChoices
      telling={telling}
      onDateChange={chosen => navigation.setParams({ date: chosen })}
    />
  );
  const action = (
    <Button large variant="primary" {...mainAction(telling, handleLeave)} />
  );

  return (
    <ScreenFrame
      bare
      title={t('Tell clients')}
      onBack={() => navigation.goBack()}
      footer={!wide && action}
    >
      {wide ? (
        <View style={styles.columns}>
          <View style={[styles.panel, { width, borderColor: colours.divider }]}>
            <ScrollView>{choices}</ScrollView>
            <ActionBar>{action}</ActionBar>
          </View>
          <OfferList telling={telling} />
        </View>
      ) : (
        <OfferList telling={telling} header={choices} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  panel: { borderRightWidth: StyleSheet.hairlineWidth },
});
