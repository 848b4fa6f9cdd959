// Invites someone or renews their invite, and then says what became of the mail.
import { teamApi, type EndpointInput, type Invite } from '@vanward/shared';
import { useToast } from '../../../../components/ui';
import { mailStatusWords } from '../../../../helpers/words/mailStatuses';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import { useHttp } from '../../../../hooks/server/useHttp';
import type { Http } from '../../../../services/http';
import { useAppDispatch } from '../../../../store/hooks';
import { refreshQueries } from '../../../../store/queryCache';
import { describeInviteMail } from './inviteWords';

/** A mail server mostly answers within a second. */
const PAUSES_MS = [200, 400, 800, 1600];

async function awaitMail(http: Http, invite: Invite) {
  for (const pauseMs of PAUSES_MS) {
    await new Promise<void>(done => setTimeout(done, pauseMs));
    const listed = await http.call(teamApi.listInvites, {}).catch(() => null);
    const status = listed?.invites.find(
      ({ id }) => id === invite.id
    )?.mailStatus;
    if (status && status !== 'waiting') return status;
  }
  return 'waiting';
}

export function useInvite() {
  const dispatch = useAppDispatch();
  const http = useHttp();
  const toast = useToast();
  const [invite] = useApiMutation(teamApi.invite, teamApi.listInvites);
  return async (body: EndpointInput<typeof teamApi.invite>['body']) => {
    const status = await awaitMail(http, await invite({ body }));
    dispatch(refreshQueries([teamApi.list, teamApi.listInvites]));
    const { tone, reason } = mailStatusWords()[status];
    toast({
      tone,
      message: describeInviteMail(status),
      detail: reason ?? body.email,
    });
  };
}
