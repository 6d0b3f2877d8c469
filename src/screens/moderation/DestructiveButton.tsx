import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { layout } from '../../components/common/Layout';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';

interface Props {
  label: string;
  question: { title: string; text: string };
  busy: boolean;
  disabled?: boolean;
  onConfirm: () => void;
}

/** Asks first. */
export function DestructiveButton({
  label,
  question,
  onConfirm,
  ...state
}: Props) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        look="outlined"
        accent="danger"
        label={label}
        {...state}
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
