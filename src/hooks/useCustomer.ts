import { useState } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectCustomer, selectSignedIn } from '../store/reducers/session';

export const useSignedIn = () => useAppSelector(selectSignedIn);

/** For the signed-in screens. One that is on its way out still gets its customer. */
export function useCustomer() {
  const current = useAppSelector(selectCustomer);
  const [atMount] = useState(current);
  const customer = current ?? atMount;
  if (!customer) throw new Error('This screen needs a signed-in customer');
  return customer;
}
