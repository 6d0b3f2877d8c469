import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { layout } from '../../components/common/Layout';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';

interface Props {
  label: string;
  question: { title: string; text: string };
  disabled: boolean;
  onConfirm: () => void;
}

/** Asks first. */
export function DestructiveButton({
  label,
  question,
  disabled,
  onConfirm,
}: Props) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        look="outlined"
        accent="danger"
        label={label}
        disabled={disabled}
        onPress={() => setAsking(true)}
        style={layout.grow}
      />
      {isAsking && (
        <ConfirmSheet
          {...question}
          confirmLabel={label}
          onClose={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            onConfirm();
          }}
        />
      )}
    </>
  );
}
