// One import of clients: its file, the server's reading of it, and the saving.
import {
  clientSheetApi,
  type ClientSheetChoices,
  type ClientSheetPreview,
  type ClientSheetRow,
} from '@vanward/shared';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useClientWrites } from '../../../../components/clients/useClientWrites';
import type { PickedFile } from '../../../../device/abilities/files';
import { errorMessage } from '../../../../helpers/words/errorMessage';
import { useHttp } from '../../../../hooks/server/useHttp';

export function useClientImport() {
  const http = useHttp();
  const write = useClientWrites();
  const [read, setRead] = useState<{
    file: PickedFile;
    choices: ClientSheetChoices;
    preview: ClientSheetPreview;
  }>();
  const [progressId, setProgressId] = useState<string>();
  const [failure, setFailure] = useState<string>();

  /** Gives undefined if the work failed. */
  async function run<Result>(work: (id: string) => Promise<Result>) {
    const id = uuid();
    setFailure(undefined);
    setProgressId(id);
    try {
      return await work(id);
    } catch (error) {
      setFailure(errorMessage(error));
      return undefined;
    } finally {
      setProgressId(undefined);
    }
  }

  const readFile = (file: PickedFile, choices: ClientSheetChoices = {}) =>
    run(async id => {
      const body = {
        ...choices,
        progressId: id,
        columns: choices.columns && JSON.stringify(choices.columns),
      };
      const preview = await http.upload(
        clientSheetApi.preview,
        { body },
        { file }
      );
      setRead({ file, choices, preview });
      return preview;
    });

  return {
    fileName: read?.file.fileName,
    preview: read?.preview,
    progressId,
    failure,
    readFile,
    /** Other columns belong to another sheet or encoding, so earlier ones are dropped. */
    choose: (choices: ClientSheetChoices) =>
      readFile(read!.file, {
        ...read!.choices,
        columns: undefined,
        ...choices,
      }),
    forget: () => setRead(undefined),
    save: (rows: ClientSheetRow[]) =>
      run(() =>
        write(clientSheetApi.save, {
          body: { clients: rows.map(row => row.client) },
        })
      ),
  };
}

export interface ImportStepProps {
  session: ReturnType<typeof useClientImport>;
  preview: ClientSheetPreview;
  onDone: () => void;
  onBack: () => void;
}
