import { act, fireEvent, screen } from '@testing-library/react-native';
import { memoryDevice } from '../../../../dev/testing/app/memoryDevice';
import { renderInApp } from '../../../../dev/testing/app/renderInApp';
import {
  ANNA,
  scriptedServer,
} from '../../../../dev/testing/app/scriptedServer';
import { rememberSignIn } from '../../../../dev/testing/rememberSignIn';
import { savedState } from '../../../store/savedState';
import AuthorisationButtons from './AuthorisationButtons';
import AuthorisationCard from './AuthorisationCard';
import { codeIn } from './codeIn';
import { useAuthorisation } from './useAuthorisation';

const Review = options => {
  const authorisation = useAuthorisation(options);
  return (
    <>
      <AuthorisationCard authorisation={authorisation} purpose="payment" />
      <AuthorisationButtons authorisation={authorisation} label="Pay" />
    </>
  );
};

const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const button = name => screen.getByRole('button', { name });
const press = name => act(async () => void fireEvent.press(button(name)));
const type = code =>
  fireEvent.changeText(screen.getByLabelText('One-time code'), code);

async function open({ enrolled = false, ...changes } = {}) {
  scriptedServer().answers['/v1/me/devices'] = {
    data: { items: [{ id: 'phone' }] },
  };
  const device = memoryDevice();
  await rememberSignIn(device, { accessToken: 'token', customer: ANNA }, 'en');
  device.biometrics.sensor.mockResolvedValue('fingerprint');
  device.biometrics.sign.mockResolvedValue({
    status: 'signed',
    signature: 'signature',
  });
  if (enrolled)
    savedState(device).enrolment.write({
      customerId: ANNA.id,
      deviceId: 'phone',
    });

  const options = {
    requestChallenge: jest.fn(async () => ({
      challengeId: 'id',
      phoneEnding: '4471',
      textToSign: 'pay 40.00 EUR',
    })),
    confirm: jest.fn(async () => 'paid'),
    onAuthorised: jest.fn(),
    onUnknown: jest.fn(),
    onRefused: jest.fn(),
    ...changes,
  };
  renderInApp(<Review {...options} />, device);
  await pass(100);
  return {
    ...options,
    sign: device.biometrics.sign,
    methods: () => options.requestChallenge.mock.calls.flat(),
  };
}

beforeEach(() => jest.useFakeTimers());

test('one code is sent on opening, and taps that pile up confirm once', async () => {
  const { methods, confirm, onAuthorised } = await open();
  expect(methods()).toEqual(['code']);
  expect(screen.getByText('Code sent to ••• 4471')).toBeOnTheScreen();
  expect(button('Pay')).toBeDisabled();

  type('407 112');
  await act(async () => {
    fireEvent.press(button('Pay'));
    fireEvent.press(button('Pay'));
  });
  await press('Pay');
  expect(confirm.mock.calls).toEqual([[{ challengeId: 'id', code: '407112' }]]);
  expect(onAuthorised.mock.calls).toEqual([['paid']]);
});

test('a wrong code shows the tries left, and the last one ends it', async () => {
  const { confirm, onRefused } = await open();
  confirm.mockRejectedValueOnce({ code: 'wrongCode', triesLeft: 1 });
  type('000000');
  await press('Pay');
  expect(screen.getByText('Wrong code. 1 try left.')).toBeOnTheScreen();
  expect(screen.getByLabelText('One-time code')).toHaveDisplayValue('');
  expect(onRefused).not.toHaveBeenCalled();

  confirm.mockRejectedValueOnce({ code: 'tooManyWrongCodes' });
  type('000001');
  await press('Pay');
  expect(onRefused).toHaveBeenCalledWith({ code: 'tooManyWrongCodes' });
  expect(screen.queryAllByRole('button')).toEqual([]);
});

test('the code counts down, expires and can be sent again', async () => {
  const { methods } = await open();
  expect(screen.getByText(/ask for another in 0:30/)).toBeOnTheScreen();
  jest.setSystemTime(Date.now() + 59_000);
  await pass(1000);
  expect(screen.getByText(/· 4:00/)).toBeOnTheScreen();
  type('407112');

  jest.setSystemTime(Date.now() + 240_000);
  await pass(1000);
  expect(screen.getByText('The code has expired')).toBeOnTheScreen();
  expect(button('Pay')).toBeDisabled();
  await press('Send a new code');
  expect(methods()).toEqual(['code', 'code']);
  expect(screen.getByText(/· 5:00/)).toBeOnTheScreen();
});

test('a time-out is an unknown outcome, never a refusal', async () => {
  const { confirm, onUnknown, onRefused } = await open();
  confirm.mockRejectedValueOnce({ code: 'timeout' });
  type('407112');
  await press('Pay');
  expect(onUnknown).toHaveBeenCalledTimes(1);
  expect(onRefused).not.toHaveBeenCalled();
  expect(screen.getByLabelText('One-time code')).toHaveDisplayValue('407112');
});

test('an enrolled phone signs in one press, and a cancelled prompt sends no SMS', async () => {
  const { methods, sign, confirm } = await open({ enrolled: true });
  sign.mockResolvedValueOnce({ status: 'cancelled' });
  await press('Pay');
  expect(confirm).not.toHaveBeenCalled();

  await press('Pay');
  expect(sign.mock.lastCall[0].text).toBe('pay 40.00 EUR');
  expect(confirm).toHaveBeenCalledWith({
    challengeId: 'id',
    signature: 'signature',
  });
  expect(methods()).toEqual(['biometric', 'biometric']);
});

test('a payment refused after its signature says why, and can be tried again', async () => {
  const { confirm, onRefused } = await open({ enrolled: true });
  const refusal = { code: 'insufficientFunds', remainingCents: 1250 };
  confirm.mockRejectedValueOnce(refusal);
  await press('Pay');
  expect(onRefused).toHaveBeenCalledWith(refusal);
  expect(screen.getByText(/12\.50/)).toBeOnTheScreen();
  expect(button('Pay')).toBeEnabled();
});

test('a key that the phone lost falls back to the code', async () => {
  const { methods, sign } = await open({ enrolled: true });
  sign.mockResolvedValueOnce({ status: 'failed' });
  await press('Pay');
  expect(methods()).toEqual(['biometric', 'code']);
  expect(screen.getByText(/Biometrics didn’t work/)).toBeOnTheScreen();
});

test('a key that the server refuses falls back to the code', async () => {
  const { methods, confirm } = await open({ enrolled: true });
  confirm.mockRejectedValueOnce({ code: 'wrongSignature', triesLeft: 2 });
  await press('Pay');
  expect(methods()).toEqual(['biometric', 'code']);
});

test.each([
  [{ enrolled: true, codeOnly: true }, ['code']],
  [{ enabled: false }, []],
  [{ sendOnOpen: false }, []],
])('opening with %j asks for %j', async (options, expected) => {
  expect((await open(options)).methods()).toEqual(expected);
});

test.each([
  ['407-112', '407112'],
  ['4071129', '407112'],
  ['40a', '40'],
  ['10:41 Limpida: 407112 is your code to pay 40.00 EUR', '407112'],
])('the code in "%s" is %s', (text, code) => expect(codeIn(text)).toBe(code));
