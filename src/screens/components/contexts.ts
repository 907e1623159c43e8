import { createContext, useContext } from 'react';

export const OnlineContext = createContext(true);

export const useOnline = () => useContext(OnlineContext);

export const AmountsHiddenContext = createContext(false);

/** True while the page is being pulled, so that letting go over a card does not press it. */
export const PullingContext = createContext({ current: false });
