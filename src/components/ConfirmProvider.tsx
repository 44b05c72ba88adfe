import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() =>
  Promise.reject(new Error('useConfirm needs a ConfirmProvider')),
);

/** Returns a function that asks a question in a sheet, and resolves to the answer. */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [pending, setPending] = useState<Question & { resolve(isConfirmed: boolean): void }>();
  const confirm = useCallback<Confirm>(
    question => new Promise(resolve => setPending({ ...question, resolve })),
    [],
  );
  const handleAnswer = (isConfirmed: boolean): void => {
    pending?.resolve(isConfirmed);
    setPending(undefined);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && (
        <Sheet title={pending.title} onClose={() => handleAnswer(false)}>
          <AppText color="muted">{pending.message}</AppText>
          <Button
            label={pending.confirmLabel}
            variant={pending.isDestructive ? 'danger' : 'primary'}
            onPress={() => handleAnswer(true)}
          />
          <Button
            label={pending.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => handleAnswer(false)}
          />
        </Sheet>
      )}
    </ConfirmContext>
  );
}
