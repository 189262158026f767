import type { UseQueryResult } from '@tanstack/react-query';

import type { CheckupCompletion, CheckupInput } from '@/models/checkup';
import { useServices } from '@/providers/services-context';
import { useShowToast } from '@/providers/toast-provider';
import {
  completeCheckup,
  loadCheckupLists,
  undoCompletion,
  type CheckupLists,
} from '@/services/checkups';

import { useDataQuery } from './use-data-query';
import { useWrite } from './use-write';

export function useCheckupLists(): UseQueryResult<CheckupLists> {
  return useDataQuery(['checkups', 'lists'], loadCheckupLists);
}

type MarkDone = (id: string, completion: CheckupCompletion, edits?: CheckupInput) => void;

/** Returns a function that completes a check-up and offers Undo. It throws if the write fails. */
export function useMarkCheckupDone(): MarkDone {
  const services = useServices();
  const showToast = useShowToast();
  const runWrite = useWrite();
  return (id, completion, edits) => {
    const nextId = completeCheckup(services, id, completion, edits);
    services.device.playHaptic();
    showToast({
      message: nextId === null ? 'Marked done' : 'Done, next planned',
      action: {
        label: 'Undo',
        onPress: () => void runWrite(() => undoCompletion(services, id, nextId)),
      },
    });
  };
}
