// What Enter does in the one-line text boxes of a form.
import { createContext } from 'react';

export const SubmitContext = createContext<(() => void) | undefined>(undefined);
