// Signs in by mailed code, password or mailed link. A phone first asks for the server.
import Server from 'lucide-react-native/icons/server';
import { useEffect, useState } from 'react';
import { FailureBanner } from '../../../components/forms';
import { Banner, Card, ListRow, LoadingState } from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import { errorMessage } from '../../../helpers/words/errorMessage';
import type { RootScreenProps } from '../../../navigation/rootRoutes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectServerUrl,
  selectSessionExpired,
} from '../../../store/session/sessionSlice';
import { signIn } from '../../../store/session/sessionThunks';
import AuthFrame from '../AuthFrame';
import CodeStep, { type MailedCode } from './CodeStep';
import EmailForm from './EmailForm';
import OpenInAppCard from './OpenInAppCard';
import ServerStep from './ServerStep';

export default function SignInScreen({
  navigation,
  route,
}: RootScreenProps<'SignIn'>) {
  const { email, link, server } = route.params ?? {};
  const dispatch = useAppDispatch();
  const choosesServer = useDevice().serverUrl === null;
  const serverUrl = useAppSelector(selectServerUrl);
  const expired = useAppSelector(selectSessionExpired);
  const [mailed, setMailed] = useState<MailedCode | null>(null);
  const [typedEmail, setTypedEmail] = useState<string>();
  const [linkFailure, setLinkFailure] = useState<string>();

  // A link only suggests a server: the driver sees the address before anything is sent there.
  const connecting = !serverUrl || (choosesServer && !!server);

  useEffect(() => {
    if (!link || connecting) return;
    dispatch(signIn({ link })).catch((error: unknown) => {
      setLinkFailure(errorMessage(error));
      navigation.setParams({ link: undefined });
    });
  }, [dispatch, link, connecting, navigation]);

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
  if (link) return <LoadingState label="Signing you in" />;
  if (mailed) {
    const handleBack = () => {
      setTypedEmail(mailed.email);
      setMailed(null);
    };
    return <CodeStep {...mailed} onBack={handleBack} />;
  }
  return (
    <AuthFrame
      title="Sign in"
      intro={
        email
          ? 'Confirm your e-mail address to join your team.'
          : 'New here? A mailed code creates your account.'
      }
    >
      {expired && (
        <Banner message="You were signed out. Sign in again to carry on." />
      )}
      <FailureBanner failure={linkFailure} />
      <EmailForm
        key={email}
        initialEmail={typedEmail ?? email ?? ''}
        onCodeMailed={setMailed}
      />
      {choosesServer && (
        <Card rows>
          <ListRow
            icon={Server}
            title="Change server"
            detail={serverUrl}
            onPress={() => navigation.setParams({ server: serverUrl })}
          />
        </Card>
      )}
      {!!email && <OpenInAppCard email={email} />}
    </AuthFrame>
  );
}
