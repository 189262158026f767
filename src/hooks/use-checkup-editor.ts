import type { CheckupCompletion } from '@/models/checkup';
import type { CheckupEdits } from '@/models/checkup-form';
import { deleteCheckup, editCheckup } from '@/services/checkups';

import { useMarkCheckupDone } from './use-checkups';
import { useEditor, type Editor } from './use-editor';

/** Each action leaves the screen once it has been stored. */
interface CheckupEditorActions {
  editor: Editor;
  saveEdits: (edits: CheckupEdits) => void;
  markDone: (completion: CheckupCompletion, edits: CheckupEdits) => void;
  markNotDone: (edits: CheckupEdits) => void;
  removeCheckup: () => void;
}

export function useCheckupEditor(id: string): CheckupEditorActions {
  const editor = useEditor();
  const markCheckupDone = useMarkCheckupDone();

  function commitEdits(edits: CheckupEdits, successMessage: string): void {
    void editor.commit((services) => editCheckup(services, id, edits), { successMessage });
  }

  return {
    editor,
    saveEdits: (edits) => commitEdits(edits, 'Check-up saved'),
    markDone: (completion, edits) =>
      void editor.commit(() => markCheckupDone(id, completion, edits)),
    markNotDone: (edits) => commitEdits({ ...edits, doneDate: null }, 'Moved back to planned'),
    removeCheckup: () =>
      void editor.commit((services) => deleteCheckup(services, id), {
        successMessage: 'Check-up deleted',
      }),
  };
}
