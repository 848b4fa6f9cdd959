// Gives a component the theme in force.
import { createContext, useContext } from 'react';
import { lightTheme } from './themes';

export const CurrentTheme = createContext(lightTheme);

export const useTheme = () => useContext(CurrentTheme);
