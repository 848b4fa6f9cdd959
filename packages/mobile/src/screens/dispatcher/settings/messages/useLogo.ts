// Chooses or removes the organisation's logo, and shows the change at once.
import { organisationApi } from '@vanward/shared';
import { useToast } from '../../../../components/ui';
import { useDevice } from '../../../../device/DeviceProvider';
import { useHttp } from '../../../../hooks/server/useHttp';
import { useShowOrganisation } from '../useOrganisationUpdate';

export function useLogo() {
  const { pickers } = useDevice();
  const http = useHttp();
  const toast = useToast();
  const show = useShowOrganisation();

  async function choose() {
    const picked = await pickers.images();
    if (picked.status === 'cancelled') return;
    if (picked.status !== 'picked')
      return toast({ tone: 'trouble', message: picked.message });
    show(
      await http.upload(organisationApi.setLogo, {}, { file: picked.files[0] })
    );
  }

  return {
    choose,
    remove: () => http.call(organisationApi.removeLogo, {}).then(show),
  };
}
