import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OtpInputRef } from 'react-native-otp-entry';
import type {
  Challenge,
  ChallengeMethod,
  Proof,
} from '../../../../domain/auth/challenge';
import { CODE_LENGTH } from '../../../../domain/auth/rules';
import { toFailure, type Failure } from '../../../helper/failure';
import { useBiometrics } from '../../../hooks/useBiometrics';
import { isOutcomeUnknown } from '../../../store/api/failures';
import { useOnline } from '../../components/contexts';
import {
  afterFailure,
  isFinal,
  isSlip,
  justSent,
  type Progress,
} from './progress';

interface Options<Result> {
  requestChallenge(method: ChallengeMethod): Promise<Challenge>;
  confirm(proof: Proof): Promise<Result>;
  onAuthorised(result: Result): void;
  /** `confirm` got no answer, so it may have worked: ask the server. */
  onUnknown?(): void;
  /** The tries ran out, or the server refused the thing itself. */
  onRefused?(failure: Failure): void;
  codeOnly?: boolean;
  enabled?: boolean;
  /** When false, the first press sends the code. */
  sendOnOpen?: boolean;
  /** A code that is already on its way. */
  sentChallenge?: Challenge;
}

/** Strong authentication for one payment, order, signature, security change or sign-in. */
export function useAuthorisation<Result>(options: Options<Result>) {
  const {
    codeOnly,
    enabled = true,
    sendOnOpen = true,
    sentChallenge,
  } = options;
  const { t } = useTranslation();
  const online = useOnline();
  const biometrics = useBiometrics();
  const cells = useRef<OtpInputRef>(null);
  const [progress, setProgress] = useState<Progress>(() => ({
    code: '',
    sent: sentChallenge && justSent(sentChallenge),
  }));
  const update = (change: Partial<Progress>) =>
    setProgress(current => ({ ...current, ...change }));

  // State would let through a second tap that lands before the next render.
  const latch = useRef<'free' | 'taken' | 'spent'>('free');
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  async function run(running: Progress['running'], step: () => Promise<void>) {
    if (!enabled || latch.current !== 'free') return;
    latch.current = 'taken';
    update({ running, failure: undefined, unanswered: false });
    try {
      await step();
    } catch (error) {
      const failure = toFailure(error);
      setProgress(current => afterFailure(current, failure));
      if (!isSlip(failure) && !isOutcomeUnknown(failure)) {
        options.onRefused?.(failure);
      }
    } finally {
      if (latch.current === 'taken') latch.current = 'free';
      update({ running: undefined });
    }
  }

  async function prove(proof: Proof) {
    let result: Result;
    try {
      result = await options.confirm(proof);
    } catch (error) {
      if (!isOutcomeUnknown(toFailure(error))) throw error;
      update({ unanswered: true });
      options.onUnknown?.();
      return;
    }
    latch.current = 'spent';
    update({ authorised: true });
    options.onAuthorised(result);
  }

  async function requestCode() {
    const challenge = await options.requestChallenge('code');
    update({ sent: justSent(challenge), code: '' });
  }

  async function sign() {
    const { challengeId, textToSign = '' } =
      await options.requestChallenge('biometric');
    if (!mounted.current) return;
    const signing = await biometrics.sign(
      textToSign,
      t('auth.biometrics.prompt'),
    );
    if (signing.status === 'signed') {
      await prove({ challengeId, signature: signing.signature });
    } else if (signing.status === 'failed') {
      update({ biometricsFailed: true });
    }
  }

  const { sent, code, failure, biometricsFailed } = progress;
  const maySign = !codeOnly && !!biometrics.deviceId && !biometricsFailed;
  const sensor = maySign ? biometrics.sensor : null;
  const sendCode = () => run('sending', requestCode);

  const codeDue =
    enabled &&
    online &&
    sensor === null &&
    (sendOnOpen || biometricsFailed) &&
    !(sent || failure || progress.running);
  const sendDueCode = useEffectEvent(sendCode);
  useEffect(() => {
    if (codeDue) void sendDueCode();
  }, [codeDue]);

  return {
    ...progress,
    enabled,
    busy: !!progress.running || !!progress.authorised,
    closed: !!failure && isFinal(failure),
    /** Set where biometrics can stand in for the code. */
    biometrics: sensor ? { sensor, icon: biometrics.icon } : undefined,
    cells,
    setCellsOutOfSight: (cellsOutOfSight: boolean) =>
      update({ cellsOutOfSight }),
    typeCode: (typed: string) => update({ code: typed }),
    sendCode,
    signWithBiometrics: () => run('signing', sign),
    async submitCode() {
      if (!sent || code.length < CODE_LENGTH) return;
      const { challengeId } = sent;
      await run('checkingCode', () => prove({ challengeId, code }));
    },
  };
}

export type Authorisation = ReturnType<typeof useAuthorisation>;
