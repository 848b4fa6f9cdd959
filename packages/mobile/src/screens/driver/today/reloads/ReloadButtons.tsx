// The way back to the depot, and the driver's word that the van is loaded again.
import { t } from '@vanward/shared';
import Check from 'lucide-react-native/icons/check';
import ButtonRow from '../../../../components/layout/ButtonRow';
import { Button } from '../../../../components/ui';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useMember } from '../../../../hooks/useMembership';
import { useAppDispatch } from '../../../../store/hooks';
import { confirmReload } from '../../../../store/outbox/taps';
import NavigateButton from '../../parts/NavigateButton';

interface ReloadButtonsProps {
  date: string;
  number: number;
  settling: boolean;
}

export default function ReloadButtons({
  settling,
  ...reload
}: ReloadButtonsProps) {
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const { startPlace } = useMember();
  return (
    <ButtonRow>
      {startPlace && <NavigateButton to={startPlace} />}
      <Button
        large
        icon={Check}
        label={t('Reloaded')}
        disabled={settling}
        onPress={() => attempt(() => dispatch(confirmReload(reload)))}
      />
    </ButtonRow>
  );
}
