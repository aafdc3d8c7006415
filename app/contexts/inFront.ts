import { createContext } from 'react';

/** False within a screen that another covers. */
export const InFront = createContext(true);
