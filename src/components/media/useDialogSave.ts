import { useRef, useState } from 'react';

type DialogSave = {
  isSaving: boolean;
  error?: unknown;
  save(work: () => Promise<void>): Promise<void>;
};

/** Runs one save at a time and keeps its error, because a toast would appear behind a `MediaDialog`. */
export function useDialogSave(): DialogSave {
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<unknown>();
  const isSavingRef = useRef(false);
  const save: DialogSave['save'] = async work => {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setIsSaving(true);
    setError(undefined);
    await work().catch(setError);
    isSavingRef.current = false;
    setIsSaving(false);
  };
  return { isSaving, error, save };
}
