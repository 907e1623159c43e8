import { createContext, useContext } from 'react';

export const OnlineContext = createContext(true);

export const useOnline = () => useContext(OnlineContext);

export const AmountsHiddenContext = createContext(false);
