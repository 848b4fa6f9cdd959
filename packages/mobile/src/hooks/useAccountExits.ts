// The three ways out: signing out, leaving the organisation and deleting the account.
import { accountApi, t, teamApi } from '@vanward/shared';
import { useConfirm, useToast } from '../context/overlayContext';
import { apiKeyWarning } from '../helpers/words/apiKeyWarning';
import { sessionEnded } from '../store/events';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  selectMember,
  selectOrganisation,
} from '../store/session/sessionSlice';
import { signOut } from '../store/session/sessionThunks';
import { useAccountMutation } from './server/useAccountMutation';
import { useApiMutation } from './server/useApiMutation';
import { useHttp } from './server/useHttp';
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
  const toast = useToast();
  const http = useHttp();
  const member = useAppSelector(selectMember);
  const organisation = useAppSelector(selectOrganisation);
  const [leave] = useAccountMutation(accountApi.leave);
  const [erase] = useApiMutation(accountApi.erase);

  const sendLastWork = () => Promise.allSettled([onBeforeSignOut?.()]);
  const ask = (
    title: string,
    message: string,
    confirmLabel: string,
    warning?: string | null
  ) => confirm({ title, message, confirmLabel, warning, destructive: true });

  /** What the organisation loses when this member goes: a driver's unsent work, or an admin's keys. */
  async function leavingWarning() {
    if (member?.role !== 'admin')
      return (
        unsentWarning &&
        `${unsentWarning} ${t('Unsent work will never reach dispatch.')}`
      );
    const { members } = await http.call(teamApi.list, {});
    const me = members.find(({ id }) => id === member.id);
    return me && apiKeyWarning(me.apiKeyCount, me.name);
  }

  return {
    signOut: async () => {
      const message = t(
        'Unsent work stays on this device, and is sent when you next sign in here.'
      );
      if (
        unsentWarning &&
        !(await ask(t('Sign out?'), message, t('Sign out'), unsentWarning))
      )
        return;
      await sendLastWork();
      dispatch(signOut());
    },
    leave: () =>
      attempt(async () => {
        const sure = await ask(
          t('Leave {organisation}?', {
            organisation: organisation?.name ?? '',
          }),
          t('You lose access at once, and need a new invite to come back.'),
          t('Leave', { context: 'an organisation' }),
          await leavingWarning()
        );
        if (sure) await sendLastWork().then(() => leave({}));
      }),
    erase: () =>
      attempt(async () => {
        const sure = await ask(
          t('Delete your account?'),
          t(
            'Your name, e-mail address and locations are erased for good. Any firm that you worked for keeps its task history and proof.'
          ),
          t('Delete account'),
          await leavingWarning()
        );
        if (!sure) return;
        await sendLastWork();
        await erase({});
        dispatch(sessionEnded({ byServer: false }));
        toast({ message: t('Your account was deleted') });
      }),
  };
}
