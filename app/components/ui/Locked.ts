import { createContext } from 'react';

/** Under a true value nothing can be tapped or typed in, as while a form is being sent. */
export const Locked = createContext(false);
