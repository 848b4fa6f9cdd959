// The way to stop a firm's messages, on a link that came in one. It outlasts the link.
import { useNavigation } from '@react-navigation/native';
import { messageApi, t } from '@vanward/shared';
import { Button } from '../../components/ui';
import { useApiQuery } from '../../hooks/server/useApiQuery';
import type { RootScreenProps } from '../../navigation/rootRoutes';

interface OptOutButtonProps {
  token: string;
}

export default function OptOutButton({ token }: OptOutButtonProps) {
  const navigation = useNavigation<RootScreenProps<'Tracking'>['navigation']>();
  const { data } = useApiQuery(messageApi.subscription, { params: { token } });
  if (!data) return null;
  return (
    <Button
      variant="plain"
      label={data.optedOut ? t('Get messages again') : t('Stop these messages')}
      onPress={() => navigation.navigate('OptOut', { token })}
    />
  );
}
