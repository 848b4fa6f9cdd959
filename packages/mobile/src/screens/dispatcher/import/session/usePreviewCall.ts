// Asks the server to read a file or pasted cells. It keeps nothing, so each call sends them again.
import { importApi, type ImportChoices } from '@vanward/shared';
import type { PickedFile } from '../../../../device/types';
import { useHttp } from '../../../../hooks/server/useHttp';

export type SheetSource = PickedFile | { text: string };

export const LONG_CALL = { timeoutMs: 120_000 };

export function usePreviewCall() {
  const http = useHttp();
  return (
    source: SheetSource,
    { columns, fixes, ...choices }: ImportChoices
  ) => {
    const body = {
      ...choices,
      columns: columns && JSON.stringify(columns),
      fixes: fixes && JSON.stringify(fixes),
    };
    return 'text' in source
      ? http.call(
          importApi.previewPasted,
          { body: { ...body, ...source } },
          LONG_CALL
        )
      : http.upload(importApi.preview, { body }, { file: source });
  };
}
