import { createContext } from 'react';

/** True behind the unlock screen. A `Modal` has a window of its own above that screen, so it must hide. */
export const IsAppLockedContext = createContext(false);
