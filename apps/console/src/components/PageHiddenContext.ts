import { createContext } from 'react';

/** True while the sign-in form replaces the page. A dialog renders outside the page, so it must hide itself. */
export const PageHiddenContext = createContext(false);
