import { useState, type ReactNode } from 'react';
import { Button, Sheet } from '../../components';

export function RemoveScheduleButton({ onRemove }: { onRemove: () => void }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval(): void {
    setIsConfirming(false);
    onRemove();
  }

  return (
    <>
      <Button label="I no longer work shifts" variant="text" onPress={() => setIsConfirming(true)} />
      <Sheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Remove your schedule?"
        description="From today, every day counts as off shift and starts at midnight. Past days stay as they were."
        footer={
          <>
            <Button label="Remove schedule" variant="danger" onPress={confirmRemoval} />
            <Button label="Keep my schedule" variant="secondary" onPress={() => setIsConfirming(false)} />
          </>
        }
      />
    </>
  );
}
