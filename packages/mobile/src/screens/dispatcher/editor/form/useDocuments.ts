// The documents being added to and removed from a task. Like its fields, they change on Save.
import {
  fileApi,
  formatBytes,
  MAX_DOCUMENTS,
  MAX_FILE_BYTES,
  t,
  type TaskDocument,
} from '@vanward/shared';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import type { PickedFile, PickResult } from '../../../../device/types';
import { errorMessage } from '../../../../helpers/words/errorMessage';
import { useHttp } from '../../../../hooks/server/useHttp';
import { ApiError } from '../../../../services/ApiError';

export interface Attachment {
  id: string;
  file: PickedFile;
  /** From 0 to 1 while it is being sent. */
  progress?: number;
  failure?: string;
}

function refusalOf({ fileName, sizeBytes }: PickedFile, held: number) {
  if (sizeBytes > MAX_FILE_BYTES)
    return t('{file} is larger than the limit of {size}.', {
      file: fileName,
      size: formatBytes(MAX_FILE_BYTES),
    });
  if (held >= MAX_DOCUMENTS)
    return t(
      '{file} was left out: a task can have at most {max, number} documents.',
      { file: fileName, max: MAX_DOCUMENTS }
    );
  return null;
}

const without = <Item extends { id: string }>(items: Item[], id: string) =>
  items.filter(item => item.id !== id);

export function useDocuments(opened: TaskDocument[]) {
  const http = useHttp();
  const [stored, setStored] = useState(opened);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const [refusals, setRefusals] = useState<string[]>([]);
  const kept = stored.filter(({ id }) => !removedIds.includes(id));

  function add(picked: PickResult) {
    if (picked.status !== 'picked')
      return setRefusals(picked.status === 'cancelled' ? [] : [picked.message]);
    const accepted = [...attachments];
    const refused = [...picked.leftOut];
    for (const file of picked.files) {
      const refusal = refusalOf(file, kept.length + accepted.length);
      if (refusal) refused.push(refusal);
      else accepted.push({ id: uuid(), file });
    }
    setAttachments(accepted);
    setRefusals(refused);
  }

  function remove(id: string) {
    setRefusals([]);
    setAttachments(without(attachments, id));
    setRemovedIds([...removedIds, id]);
  }

  async function detach({ id }: TaskDocument) {
    await http
      .call(fileApi.detach, { params: { id } })
      .catch((error: unknown) => {
        if (!(error instanceof ApiError && error.status === 404)) throw error;
      });
    setStored(all => without(all, id));
  }

  async function upload(taskId: string, { id, file }: Attachment) {
    const report = (status: Partial<Attachment>) =>
      setAttachments(all =>
        all.map(other => (other.id === id ? { id, file, ...status } : other))
      );
    try {
      report({ progress: 0 });
      const document = await http.upload(
        fileApi.attach,
        { params: { id: taskId }, body: { id } },
        { file, onProgress: progress => report({ progress }) }
      );
      setAttachments(all => without(all, id));
      setStored(all => [...without(all, id), document]);
      return true;
    } catch (error) {
      report({ failure: errorMessage(error) });
      return false;
    }
  }

  /** Resolves to whether every file arrived. One that did not stays, with its reason. */
  async function save(taskId: string) {
    await Promise.all(
      stored.filter(document => !kept.includes(document)).map(detach)
    );
    const arrived = [];
    for (const attachment of attachments)
      arrived.push(await upload(taskId, attachment));
    return arrived.every(Boolean);
  }

  const dirty = attachments.length > 0 || kept.length < stored.length;
  return {
    kept,
    attachments,
    refusals,
    dirty,
    add,
    remove,
    save,
    reload: setStored,
  };
}

export type Documents = ReturnType<typeof useDocuments>;
