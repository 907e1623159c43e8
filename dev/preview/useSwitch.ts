import { useSyncExternalStore } from 'react';
import { readSwitches, watchSwitches, type Switches } from './switches';

export const useSwitch = <Name extends keyof Switches>(name: Name) =>
  useSyncExternalStore(watchSwitches, () => readSwitches()[name]);
