import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import type { PayeeCheck } from '../../../../domain/transfers/api';
import { toSepaName } from '../../../../domain/transfers/sepaText';
import { toFailure, type Failure } from '../../../helper/failure';
import { useSingleFlight } from '../../../helper/useSingleFlight';
import type { ScreenProps } from '../../../navigation/routes';
import { useCheckPayeeMutation } from '../../../store/api/transfers';
import { useCheckout } from '../checkout/useCheckout';
import type { TransfersParams } from './params';

type Action = 'proceed' | 'takeSuggestion' | 'checkAgain';

export function usePayeeCheck({
  route,
  navigation,
}: ScreenProps<'PayeeCheck'>) {
  const { request, check, draftName, formKey } = route.params;
  const { payload } = request;
  const [checkPayee] = useCheckPayeeMutation();
  const checkout = useCheckout(draftName);
  const { busy, run } = useSingleFlight();
  const [lastAction, setLastAction] = useState<Action>();
  const [failure, setFailure] = useState<Failure>();
  // An acknowledgement belongs to one result, and does not carry over to the next.
  const [acknowledgedId, setAcknowledgedId] = useState<string>();

  const needsStandard = ({ instantReachable }: PayeeCheck) =>
    request.kind === 'instantTransfer' && !instantReachable;

  const amendForm = (params: Partial<TransfersParams['Transfer']>) =>
    navigation.dispatch({
      ...CommonActions.setParams(params),
      source: formKey,
    });

  const action = (name: Action, work: () => Promise<unknown>) => () =>
    run(async () => {
      setLastAction(name);
      setFailure(undefined);
      await work().catch(error => setFailure(toFailure(error)));
    });

  async function verify(payeeName: string) {
    const fresh = await checkPayee({
      body: { name: payeeName, iban: payload.iban },
    }).unwrap();
    if (!navigation.isFocused()) return undefined;
    navigation.setParams({
      check: fresh,
      request: { ...request, payload: { ...payload, payeeName } },
    });
    return fresh;
  }

  function review(verified: PayeeCheck, payeeName: string) {
    const kind = needsStandard(verified) ? 'transfer' : request.kind;
    amendForm({ kind });
    return checkout.start({
      ...request,
      kind,
      payload: { ...payload, payeeName: toSepaName(payeeName) },
      payeeCheckId: verified.id,
      warningAcknowledged: acknowledgedId === verified.id,
    });
  }

  async function takeSuggestion() {
    const name = check.suggestedName ?? payload.payeeName;
    const fresh = await verify(name);
    if (!fresh) return;
    amendForm({ suggestedName: toSepaName(name) });
    if (fresh.result === 'match' && !needsStandard(fresh))
      await review(fresh, name);
  }

  return {
    failure,
    running: busy ? lastAction : undefined,
    offersStandard: needsStandard(check),
    acknowledged: acknowledgedId === check.id,
    acknowledge: (understood: boolean) =>
      setAcknowledgedId(understood ? check.id : undefined),
    proceed: action('proceed', () => review(check, payload.payeeName)),
    takeSuggestion: action('takeSuggestion', takeSuggestion),
    checkAgain: action('checkAgain', () => verify(payload.payeeName)),
  };
}
