import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useServices } from '../services/ServicesContext';
import type { AppData } from './AppData';
import { AppDataContext } from './AppDataContext';
import { openAppData } from './openAppData';

type OpenState = { kind: 'opening' } | { kind: 'open'; appData: AppData } | { kind: 'failed' };

interface AppDataProviderProps extends PropsWithChildren {
  /** Rendered when storage can be neither opened nor rebuilt, for example on a full disk. */
  renderError: (retry: () => void) => ReactNode;
}

/** Renders nothing until local storage is open. */
export function AppDataProvider({ renderError, children }: AppDataProviderProps): ReactNode {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [state, setState] = useState<OpenState>({ kind: 'opening' });

  useEffect(() => {
    let isCurrent = true;
    const opening = openAppData(services).catch(() => null);
    void opening.then((appData) => {
      if (isCurrent) setState(appData ? { kind: 'open', appData } : { kind: 'failed' });
    });
    return () => {
      isCurrent = false;
      void opening.then((appData) => appData?.close());
    };
  }, [services, attemptCount]);

  switch (state.kind) {
    case 'opening':
      return null;
    case 'failed':
      return renderError(() => setAttemptCount(attemptCount + 1));
    case 'open':
      return <AppDataContext value={state.appData}>{children}</AppDataContext>;
  }
}
