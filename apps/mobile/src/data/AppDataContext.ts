import { createContext } from 'react';
import type { AppData } from './AppData';

export const AppDataContext = createContext<AppData | null>(null);
