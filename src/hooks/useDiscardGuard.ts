import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/ConfirmProvider';

/** Returns a function that resolves to whether unsaved changes may be dropped, asking if there are any. */
export function useConfirmDiscard(hasUnsavedChanges: boolean): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async () =>
    !hasUnsavedChanges ||
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/** Asks before a form screen is left with unsaved changes. Call the returned function to leave after saving. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  const confirmDiscard = useConfirmDiscard(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
