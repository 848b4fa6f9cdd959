// Reads again each time that the screen comes back into view, showing the last answer meanwhile.
import { useIsFocused } from '@react-navigation/native';
import type { Endpoint, EndpointInput } from '@vanward/shared';
import { useApiQuery } from '../../../hooks/server/useApiQuery';

export const useFreshQuery = <E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>
) =>
  useApiQuery(endpoint, useIsFocused() ? input : null, { keepPrevious: true });
