import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SubmitButton } from '../common/SubmitButton';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel,
  busy,
  error,
  onConfirm,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const footer = (
    <>
      <SubmitButton
        error={error}
        label={confirmLabel}
        accent="danger"
        busy={busy}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        look="plain"
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <AppText>{text}</AppText>
      {children}
    </Sheet>
  );
}
