import { usePreventRemove } from 'expo-router/react-navigation';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, goBack, Notice, NumberedSteps, StateScreen } from '../../../components';

export function SaveFailedScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const [retryCount, setRetryCount] = useState(0);
  const [isLeaving, setIsLeaving] = useState(false);

  function retrySave(): void {
    setRetryCount(retryCount + 1);
    onRetry();
  }

  // Android's back button and iOS's back gesture retry the save. Only "Leave anyway" discards the results.
  usePreventRemove(!isLeaving, retrySave);
  useEffect(() => {
    if (isLeaving) goBack();
  }, [isLeaving]);

  const footer = (
    <>
      {retryCount > 0 && <Notice key={retryCount} isAlert title="Still not saved" />}
      <Button label="Try again" icon={RefreshCw} onPress={retrySave} />
      <Button label="Leave anyway" variant="text" onPress={() => setIsLeaving(true)} />
    </>
  );
  return (
    <StateScreen
      icon={HardDrive}
      iconColor="warning"
      title="Not saved yet"
      description="This phone couldn’t store your results. It may be out of space. They are kept while this screen is open."
      footer={footer}
    >
      <NumberedSteps steps={['Free some space on this phone', 'Come back and tap Try again']} />
    </StateScreen>
  );
}
