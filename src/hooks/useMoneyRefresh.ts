import { useEffect, useRef } from 'react';
import { moneyMoved } from '../store/api/api';
import { useAppDispatch } from '../store/hooks';

/** Reads balances again whenever `sign` changes. It is undefined until first known. */
export function useMoneyRefresh(sign: string | number | null | undefined) {
  const dispatch = useAppDispatch();
  const before = useRef(sign);
  useEffect(() => {
    if (before.current !== undefined && before.current !== sign)
      dispatch(moneyMoved());
    before.current = sign;
  }, [sign, dispatch]);
}
