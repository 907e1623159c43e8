import { useAppNavigation } from '../../../navigation/routes';
import { KIND_LOOKS } from './kindLooks';
import type { FormParams, Prefill } from './params';

export function useOpenForm() {
  const navigation = useAppNavigation();
  return (params: FormParams) => {
    const { form } = KIND_LOOKS[params.kind];
    if (form === 'Collections') navigation.navigate(form);
    else navigation.navigate(form, params);
  };
}

/** The form of a saved or an earlier payment, filled in. */
export const formLike = ({
  kind,
  payload,
  amountCents,
  executionDate,
  accountId,
}: Pick<FormParams, 'kind'> & Prefill): FormParams => ({
  kind,
  prefill: { payload, amountCents, executionDate, accountId },
});
