// The shops and other software that have sent tasks, read again at each visit to the screen.
import { useIsFocused } from '@react-navigation/native';
import { apiKeyApi } from '@vanward/shared';
import { useApiQuery } from './useApiQuery';

export const useSenders = () =>
  useApiQuery(apiKeyApi.listSenders, useIsFocused() ? {} : null, {
    keepPrevious: true,
  }).data?.senders ?? [];
