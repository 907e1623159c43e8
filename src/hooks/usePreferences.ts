import type { Preferences } from '../../domain/settings/api';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  amountsToggled,
  preferencesChosen,
  selectPreferences,
} from '../store/reducers/preferences';

export function usePreferences() {
  const dispatch = useAppDispatch();
  const { unsent, ...chosen } = useAppSelector(selectPreferences);
  return {
    ...chosen,
    choose: (choice: Partial<Preferences>) => {
      dispatch(preferencesChosen(choice));
    },
    toggleAmounts: () => {
      dispatch(amountsToggled());
    },
  };
}
