import { useMemo } from 'react';

import { DOSE_STATE_LABELS, type Dose, type FinalDoseState } from '@/models/dose';
import type { LocalTime } from '@/models/local-date';
import { getUserMessage } from '@/models/user-error';
import { useServices } from '@/providers/services-context';
import { useShowToast } from '@/providers/toast-provider';
import { markDose, restoreDoses, setDoseStates, setTakenTime, undoDose } from '@/services/doses';

import { useWrite, WRITE_FAILURE_MESSAGE } from './use-write';

export interface DoseActions {
  markTaken(...doses: Dose[]): void;
  setState(doses: Dose[], state: FinalDoseState): void;
  undo(dose: Dose): void;
  /** Returns the reason for a failure, which the open sheet shows, or null. */
  setTakenTime(dose: Dose, takenTime: LocalTime): string | null;
}

function describeDoses(doses: Dose[]): string {
  return doses.length === 1 && doses[0] ? doses[0].medicineName : `${doses.length} doses`;
}

function listIds(doses: Dose[]): string[] {
  return doses.map(({ id }) => id);
}

export function useDoseActions(): DoseActions {
  const services = useServices();
  const runWrite = useWrite();
  const showToast = useShowToast();

  return useMemo(() => {
    function changeWithUndo(message: string, change: () => Dose[]): void {
      void runWrite(() => {
        const previousDoses = change();
        services.device.playHaptic();
        const restore = (): void => void runWrite(() => restoreDoses(services, previousDoses));
        showToast({ message, action: { label: 'Undo', onPress: restore } });
      });
    }

    return {
      markTaken: (...doses) =>
        changeWithUndo(`${describeDoses(doses)} taken`, () =>
          markDose(services, ...listIds(doses)),
        ),
      setState: (doses, state) =>
        changeWithUndo(
          `${describeDoses(doses)} marked as ${DOSE_STATE_LABELS[state].toLowerCase()}`,
          () => setDoseStates(services, listIds(doses), state),
        ),
      undo: (dose) =>
        changeWithUndo(`${dose.medicineName} unmarked`, () => undoDose(services, dose.id)),
      setTakenTime(dose, takenTime) {
        try {
          setTakenTime(services, dose.id, takenTime);
          return null;
        } catch (error) {
          services.logger.logError('setTakenTime', error);
          return getUserMessage(error, WRITE_FAILURE_MESSAGE);
        }
      },
    };
  }, [services, runWrite, showToast]);
}
