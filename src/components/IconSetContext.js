import { createContext } from 'react';

/** Holds the component that draws an icon from `{ name, size, color }`. */
export const IconSetContext = createContext(null);
