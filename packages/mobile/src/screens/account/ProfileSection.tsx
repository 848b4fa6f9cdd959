// Who is signed in, their password and their language.
import { t } from '@vanward/shared';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import ScreenSection from '../../components/layout/ScreenSection';
import { Avatar, Card, ListRow } from '../../components/ui';
import { breakable } from '../../helpers/words/breakable';
import { useAccount, useMember } from '../../hooks/useMembership';
import LanguageRow from './LanguageRow';
import NameSheet from './NameSheet';
import PasswordSheet from './PasswordSheet';

export default function ProfileSection() {
  const { email, hasPassword } = useAccount();
  const member = useMember();
  const [sheet, setSheet] = useState<'name' | 'password'>();
  const passwordTitle = hasPassword
    ? t('Change password')
    : t('Set a password');
  const handleClose = () => setSheet(undefined);
  return (
    <ScreenSection title={t('Profile')}>
      <Card rows>
        <ListRow
          leading={<Avatar member={member} size={44} />}
          title={member.name}
          detail={breakable(email)}
          accessibilityHint={t('Changes your name')}
          onPress={() => setSheet('name')}
        />
        <ListRow
          icon={KeyRound}
          title={passwordTitle}
          onPress={() => setSheet('password')}
        />
        <LanguageRow />
      </Card>
      {sheet === 'name' && <NameSheet onClose={handleClose} />}
      {sheet === 'password' && (
        <PasswordSheet title={passwordTitle} onClose={handleClose} />
      )}
    </ScreenSection>
  );
}
