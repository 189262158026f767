import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { getUserMessage } from '@/models/user-error';
import { useServices } from '@/providers/services-context';
import { useShowToast } from '@/providers/toast-provider';
import type { Services } from '@/services/services';

import { goBack } from './navigation';
import { WRITE_FAILURE_MESSAGE } from './use-write';

interface CommitOptions {
  /** Shown as a toast on the screen that follows. */
  successMessage?: string;
  /** Leaves the editor. The default goes back. */
  exit?: () => void;
}

export interface Editor {
  /** Why the last commit failed. */
  errorMessage: string | null;
  /** Runs `write` and leaves the screen. Calls during or after a successful one are ignored. */
  commit(write: (services: Services) => unknown, options?: CommitOptions): Promise<void>;
  isCommitted(): boolean;
}

/** The save flow of a `FormScreen`. A failed write keeps the screen and what was typed. */
export function useEditor(): Editor {
  const services = useServices();
  const showToast = useShowToast();
  const isCommitted = useRef(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  return {
    errorMessage,
    isCommitted: () => isCommitted.current,
    async commit(write, { successMessage, exit = goBack } = {}) {
      if (isCommitted.current) return;
      isCommitted.current = true;
      try {
        await write(services);
      } catch (error) {
        isCommitted.current = false;
        services.logger.logError('commitEditor', error);
        setErrorMessage(getUserMessage(error, WRITE_FAILURE_MESSAGE));
        return;
      }
      exit();
      if (successMessage) showToast({ message: successMessage });
    },
  };
}

interface DiscardGuard {
  isAsking: boolean;
  discardEdits: () => void;
  keepEditing: () => void;
}

/** Holds back every way of leaving the screen, gestures included, while it has unsaved edits. */
export function useDiscardGuard(editor: Editor, isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    Keyboard.dismiss();
    if (editor.isCommitted()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isAsking: blockedAction !== null,
    discardEdits: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
  };
}
