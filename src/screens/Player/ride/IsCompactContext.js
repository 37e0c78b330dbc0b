import { createContext } from 'react';

/** True on a short screen, where the ride's labels and controls leave more room for its numbers. */
export const IsCompactContext = createContext(false);
