// Chooses the language, dates and clock that a member gets on all of their devices.
import { accountApi, formatDateTime, t, type Locale } from '@vanward/shared';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { FormSheet, ListRow, OptionList } from '../../components/ui';
import { useDevice } from '../../device/DeviceProvider';
import { localeOptions, nameLocale } from '../../helpers/words/localeOptions';
import { useAccountMutation } from '../../hooks/server/useAccountMutation';
import { useAttempt } from '../../hooks/useAttempt';
import { useAccount, useOrganisation } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import {
  memberLocale,
  selectMissingLocale,
} from '../../store/locale/localeSlice';

export default function LanguageRow() {
  const account = useAccount();
  const example = formatDateTime(useNow(), useOrganisation().timezone);
  const wanted = memberLocale(account, useDevice());
  const missing = useAppSelector(selectMissingLocale) === wanted;
  const attempt = useAttempt();
  const [update] = useAccountMutation(accountApi.update);
  const [choosing, setChoosing] = useState(false);

  function handleChoose(locale: Locale | null) {
    setChoosing(false);
    void attempt(() => update({ body: { locale } }));
  }
  return (
    <>
      <ListRow
        icon={Languages}
        title={t('Language')}
        value={nameLocale(account.locale)}
        detail={
          missing
            ? t('This language could not be loaded. We will keep trying.')
            : example
        }
        detailTone={missing ? 'progress' : 'neutral'}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <FormSheet
          bare
          title={t('Language')}
          subtitle={t('German, Spanish and French are model-translated.')}
          onClose={() => setChoosing(false)}
        >
          <OptionList
            label={t('Language')}
            options={localeOptions(t('Follows the device that you are using'))}
            value={account.locale}
            onChange={handleChoose}
          />
        </FormSheet>
      )}
    </>
  );
}
