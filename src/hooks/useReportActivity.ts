import { createContext, useContext } from 'react';

export const ActivityContext = createContext(() => {});

/** For use that raises no touch on the app's own views: typing, a screen reader, a PDF's pages. */
export const useReportActivity = () => useContext(ActivityContext);
