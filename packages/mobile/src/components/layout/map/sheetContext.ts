// Whether a map layout's list lies in the sheet over the map, rather than beside it.
import { createContext } from 'react';

export const InSheet = createContext(false);
