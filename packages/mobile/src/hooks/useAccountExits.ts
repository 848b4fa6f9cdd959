// The three ways out: signing out, leaving the organisation and deleting the account.
import { accountApi } from '@vanward/shared';
import { useConfirm } from '../components/ui';
import { sessionEnded } from '../store/events';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectOrganisation } from '../store/session/sessionSlice';
import { signOut } from '../store/session/sessionThunks';
import { useAccountMutation } from './server/useAccountMutation';
import { useApiMutation } from './server/useApiMutation';
import { useAttempt } from './useAttempt';

export interface ExitCare {
  /** Says what this device has yet to send. Each way out then asks first. */
  unsentWarning?: string | null;
  /** Runs while the session still works. It must settle quickly, offline too. */
  onBeforeSignOut?: () => Promise<unknown>;
}

export function useAccountExits({
  unsentWarning,
  onBeforeSignOut,
}: ExitCare = {}) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const organisation = useAppSelector(selectOrganisation);
  const [leave] = useAccountMutation(accountApi.leave);
  const [erase] = useApiMutation(accountApi.erase);

  const sendLastWork = () => Promise.allSettled([onBeforeSignOut?.()]);
  const ask = (
    title: string,
    message: string,
    confirmLabel: string,
    warning = unsentWarning && `${unsentWarning} Dispatch will not get them.`
  ) => confirm({ title, message, confirmLabel, warning, destructive: true });

  return {
    signOut: async () => {
      const message =
        'Unsent work stays on this device, and is sent when you next sign in here.';
      if (
        unsentWarning &&
        !(await ask('Sign out?', message, 'Sign out', unsentWarning))
      )
        return;
      await sendLastWork();
      dispatch(signOut());
    },
    leave: async () => {
      const message =
        'You lose access at once, and need a new invite to come back.';
      if (await ask(`Leave ${organisation?.name}?`, message, 'Leave'))
        await attempt(() => sendLastWork().then(() => leave({})));
    },
    erase: async () => {
      const message =
        'Your name, e-mail address and locations are erased for good. Any firm that you worked for keeps its task history and proof.';
      if (!(await ask('Delete your account?', message, 'Delete account')))
        return;
      await attempt(async () => {
        await sendLastWork();
        await erase({});
        dispatch(sessionEnded({ byServer: false }));
      }, 'Your account was deleted');
    },
  };
}
