import { useEffect, useRef } from 'react';

import type { Attachment } from '@/models/attachment';
import { loadStagedAttachments } from '@/services/attachments';
import { discardStagedAttachments } from '@/services/pick-attachments';

import { useDataQuery } from './use-data-query';
import { useWrite } from './use-write';

/** Returns the documents added in a form, and deletes them if the form closes without saving. */
export function useStagedAttachments(ids: readonly string[]): Attachment[] {
  const runWrite = useWrite();
  const latestIds = useRef(ids);
  useEffect(() => {
    latestIds.current = ids;
  }, [ids]);
  useEffect(
    () => () => void runWrite((services) => discardStagedAttachments(services, latestIds.current)),
    [runWrite],
  );
  const query = useDataQuery(['records', 'stagedAttachments', ids], (services) =>
    loadStagedAttachments(services, ids),
  );
  return query.data ?? [];
}
