import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import type { ImportReport, ImportTarget } from '@/models/attachment-import';
import { useShowToast } from '@/providers/toast-provider';
import { recoverInterruptedPick } from '@/services/pick-attachments';

import { useWrite } from './use-write';

type FormTarget = Extract<ImportTarget, { values: unknown }>;

/** Hands a restored form to its route. Route parameters would not keep its text intact. */
const restoredFormStore = createStore<{ form: FormTarget | null }>(() => ({ form: null }));

function openTarget(target: ImportTarget, { attachments }: ImportReport): void {
  const addedIds = attachments.map(({ id }) => id);
  if (target.kind === 'documents') {
    if (addedIds[0]) router.push(`/document/${addedIds[0]}`);
  } else if (target.kind === 'entry') {
    router.push(`/${target.entry.type}/${target.entry.id}`);
  } else {
    target.values.attachmentIds.push(...addedIds);
    restoredFormStore.setState({ form: target });
    router.push(target.kind === 'labForm' ? '/lab/new' : '/imaging/new');
  }
}

/** If Android ended the app behind a picker, imports the photos and returns to where it was. */
export function useInterruptedPick(): void {
  const runWrite = useWrite();
  const showToast = useShowToast();
  useEffect(() => {
    void runWrite(async (services) => {
      const recovered = await recoverInterruptedPick(services);
      if (recovered === null) return;
      openTarget(recovered.target, recovered.report);
      const [failure] = recovered.report.failures;
      if (failure) showToast({ message: failure.message, isError: true });
    }, 'The last photo could not be added. Take it again.');
  }, [runWrite, showToast]);
}

/** Returns the form that `useInterruptedPick` restored for this screen, or null. */
export function useRestoredForm(): FormTarget | null {
  const [form] = useState(() => restoredFormStore.getState().form);
  useEffect(() => restoredFormStore.setState({ form: null }), []);
  return form;
}
