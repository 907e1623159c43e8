import { useRoute } from '@react-navigation/native';
import stableJson from 'fast-json-stable-stringify';
import { useState } from 'react';
import { formatFigure } from '../../../../domain/money/formatMoney';
import { inGroupsOfFour } from '../../../../domain/text';
import { useDraft } from '../../../hooks/useDraft';
import { useLanguage } from '../../../i18n/useLanguage';
import type { FormParams, Prefill } from './params';

export interface DraftOptions<Values> {
  /** Names the draft. */
  name: string;
  blank: Values;
  prefill?: Prefill;
  /** For the fields that are not named as in the payload. */
  fromPrefill?(prefill: Prefill): Partial<NoInfer<Values>>;
}

interface FormDraft<Values> {
  values: Values;
  accountId?: string;
}

/** What a payment form opens with, and the draft that keeps it from then on. */
export function useFormDraft<Values extends object>({
  name,
  blank,
  prefill,
  fromPrefill,
}: DraftOptions<Values>) {
  const language = useLanguage();
  const typedEarlier = useDraft<FormDraft<Values>>(name);
  const { accountId: offeredId } = useRoute().params as FormParams;

  function prefilled(given: Prefill) {
    const { payload, amountCents, executionDate, accountId } = given;
    return {
      // It must not overwrite a payment that was left half typed.
      draftName: typedEarlier.read() ? `${name}/prefilled` : name,
      resumed: false,
      accountId: accountId ?? offeredId,
      values: {
        ...blank,
        ...payload,
        ...('amount' in blank &&
          !!amountCents && { amount: formatFigure(amountCents, language) }),
        ...('iban' in payload && {
          iban: inGroupsOfFour(String(payload.iban)),
        }),
        ...('executionDate' in blank && { executionDate }),
        ...fromPrefill?.(given),
      },
    };
  }

  function asLeft() {
    const kept = typedEarlier.read();
    const values = { ...blank, ...kept?.values };
    const resumed = stableJson(values) !== stableJson(blank);
    const accountId = (!resumed && offeredId) || kept?.accountId;
    return { draftName: name, resumed, accountId, values };
  }

  const [opening] = useState(() => (prefill ? prefilled(prefill) : asLeft()));
  return { opening, draft: useDraft<FormDraft<Values>>(opening.draftName) };
}
