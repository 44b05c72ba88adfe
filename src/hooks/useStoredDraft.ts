import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ToastProvider';
import { describeError } from '../i18n/describeError';
import type { LocalValueKey } from '../services/LocalValues';
import { useUserServices } from './useServices';

/** State that is also written to the phone at each change. Rendering does not wait for the write, so typing does not lag. */
export function useStoredDraft<Draft>(
  key: LocalValueKey<Draft>,
  getInitialDraft: () => Draft,
): [draft: Draft, saveDraft: (draft: Draft) => void] {
  const { t } = useTranslation();
  const { localValues } = useUserServices();
  const showToast = useToast();
  const [draft, setDraft] = useState(getInitialDraft);
  const saveDraft = (nextDraft: Draft): void => {
    setDraft(nextDraft);
    localValues
      .set(key, nextDraft)
      .catch((error: unknown) => showToast({ tone: 'danger', message: describeError(t, error) }));
  };
  return [draft, saveDraft];
}
