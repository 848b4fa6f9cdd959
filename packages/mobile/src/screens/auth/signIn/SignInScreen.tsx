// Signs in by mailed code, password or mailed link. A phone first asks for the server.
import { CODE_LIFETIME_MIN, MINUTE_MS, t } from '@vanward/shared';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { FailureBanner } from '../../../components/forms';
import { Banner, Card, ListRow } from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import { useNow } from '../../../hooks/useNow';
import type { RootScreenProps } from '../../../navigation/rootRoutes';
import { useAppSelector } from '../../../store/hooks';
import {
  selectServerUrl,
  selectSessionExpired,
} from '../../../store/session/sessionSlice';
import { selectAwaitedCode } from '../../../store/session/signInSlice';
import AuthFrame from '../AuthFrame';
import { breakable } from '../../../helpers/words/breakable';
import CodeStep from './CodeStep';
import EmailForm from './EmailForm';
import LinkStep from './LinkStep';
import OpenInAppCard from './OpenInAppCard';
import ServerStep from './ServerStep';

export default function SignInScreen({
  navigation,
  route,
}: RootScreenProps<'SignIn'>) {
  const { email, link, server } = route.params ?? {};
  const choosesServer = useDevice().serverUrl === null;
  const serverUrl = useAppSelector(selectServerUrl);
  const expired = useAppSelector(selectSessionExpired);
  const awaited = useAppSelector(selectAwaitedCode);
  const now = useNow();
  // An invite for another address comes before a code that is still awaited.
  const [wentBack, setWentBack] = useState(
    !!email && email.toLowerCase() !== awaited?.email
  );
  const [linkFailure, setLinkFailure] = useState<string>();

  // A link only suggests a server: the driver sees the address before anything is sent there.
  const connecting = !serverUrl || (choosesServer && !!server);

  if (connecting) {
    return (
      <ServerStep
        key={server}
        suggestion={server ?? ''}
        onConnected={(invited = email) =>
          navigation.setParams({ server: undefined, email: invited })
        }
      />
    );
  }
  if (link) {
    const handleRefused = (reason: string) => {
      setLinkFailure(reason);
      setWentBack(true);
      navigation.setParams({ link: undefined });
    };
    return <LinkStep link={link} onRefused={handleRefused} />;
  }
  const liveCode =
    awaited && now - awaited.askedAtMs < CODE_LIFETIME_MIN * MINUTE_MS
      ? awaited
      : null;
  if (liveCode && !wentBack)
    return <CodeStep {...liveCode} onBack={() => setWentBack(true)} />;
  return (
    <AuthFrame
      title={t('Sign in')}
      intro={
        email
          ? t('Confirm your e-mail address to join your team.')
          : t(
              'A mailed code signs you in. Joining a team? Use the address that they invited.'
            )
      }
    >
      {expired && (
        <Banner
          message={t('You were signed out. Sign in again to carry on.')}
        />
      )}
      <FailureBanner failure={linkFailure} />
      <EmailForm
        key={email}
        initialEmail={email ?? awaited?.email ?? ''}
        onCodeRequested={() => setWentBack(false)}
      />
      {liveCode && (
        <Card rows>
          <ListRow
            icon={MailOpen}
            title={t('I already have a code')}
            detail={breakable(liveCode.email)}
            onPress={() => setWentBack(false)}
          />
        </Card>
      )}
      {choosesServer && (
        <Card rows>
          <ListRow
            icon={Server}
            title={t('Change server')}
            detail={serverUrl}
            onPress={() => navigation.setParams({ server: serverUrl })}
          />
        </Card>
      )}
      {!!email && <OpenInAppCard email={email} />}
    </AuthFrame>
  );
}
