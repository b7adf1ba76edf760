import { createContext } from 'react';

/** Whether the latest checkpoint could not be written, so that the session's reps exist only in memory. */
export const CheckpointFailedContext = createContext(false);
