import { useEffect, useState, type ReactNode } from 'react';
import { useProfile } from '../../data/hooks';
import { useServices } from '../../services/ServicesContext';
import { DarkScope } from '../../theme';
import { CameraPermissionGuard } from './camera/CameraPermissionGuard';
import { CameraSession } from './camera/CameraSession';
import { PainScreen } from './endings/PainScreen';
import { SaveFailedScreen } from './endings/SaveFailedScreen';
import { useHudLayout } from './hud/useHudLayout';
import { CheckpointFailedContext } from './runs/CheckpointFailedContext';
import type { PainDetails } from './runs/runRecorder';
import type { SessionRun } from './runs/SessionRun';
import { useRunRecords } from './runs/useRunRecords';
import { SetupScreen } from './setup/SetupScreen';
import { connectDevice } from './store/sessionDevice';
import { connectFeedback } from './store/sessionFeedback';
import { SessionStoreContext, useSession } from './store/SessionStoreContext';

interface SessionRunnerProps {
  run: SessionRun;
  /** Shown once the run has ended and its records are saved. */
  ending: ReactNode;
}

function CurrentScreen({ run, ending }: SessionRunnerProps): ReactNode {
  const { isSaved, hasCheckpointFailed, retrySave, savePainDetails } = useRunRecords(run);
  const isSetup = useSession((state) => state.phase === 'setup');
  const isPainStop = useSession((state) => state.ending?.endReason === 'pain');
  const [hasSubmittedPain, setHasSubmittedPain] = useState(false);

  function submitPain(details: PainDetails): void {
    savePainDetails(details);
    setHasSubmittedPain(true);
  }

  if (isSetup) {
    return (
      <CameraPermissionGuard>
        <SetupScreen />
      </CameraPermissionGuard>
    );
  }
  if (isSaved === null) {
    return (
      <CheckpointFailedContext value={hasCheckpointFailed}>
        <CameraSession />
      </CheckpointFailedContext>
    );
  }
  if (isPainStop && !hasSubmittedPain) return <PainScreen isSaved={isSaved} onSubmit={submitPain} />;
  return isSaved ? ending : <SaveFailedScreen onRetry={retrySave} />;
}

export function SessionRunner(props: SessionRunnerProps): ReactNode {
  const { store } = props.run;
  const services = useServices();
  const { spokenFeedbackDefault } = useProfile();
  const { isLandscape } = useHudLayout();

  useEffect(() => connectDevice(store, services), [store, services]);
  useEffect(() => connectFeedback(store, services, spokenFeedbackDefault), [store, services, spokenFeedbackDefault]);
  useEffect(() => store.dispatch({ type: 'rotate', isLandscape }), [store, isLandscape]);

  return (
    <SessionStoreContext value={store}>
      <DarkScope>
        <CurrentScreen {...props} />
      </DarkScope>
    </SessionStoreContext>
  );
}
