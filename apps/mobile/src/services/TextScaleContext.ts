import { createContext } from 'react';

/** The system's text size as a multiple of the default size. */
export const TextScaleContext = createContext(1);
