import { useState } from 'react';

import { popScreen } from '@/app/navigation';

import { useSave } from './useSave';

/** Closes an editor once `write` is stored. After a failure the editor stays open with its input. */
export function useSaveAndClose(): {
  isSaving: boolean;
  saveAndClose: (write: Promise<void>, closeEditor?: () => void) => void;
} {
  const save = useSave();
  const [isSaving, setIsSaving] = useState(false);
  return {
    isSaving,
    saveAndClose: (write, closeEditor = popScreen) => {
      setIsSaving(true);
      void save(write).then((isSaved) => (isSaved ? closeEditor() : setIsSaving(false)));
    },
  };
}
