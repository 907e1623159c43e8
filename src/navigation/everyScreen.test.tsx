import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { callName, readAnswers } from '../../dev/canned/answers';
import { startCannedApi } from '../../dev/canned/startCannedApi';
import { memoryDevice } from '../../dev/testing/app/memoryDevice';
import { renderInApp } from '../../dev/testing/app/renderInApp';
import { rememberSignIn } from '../../dev/testing/rememberSignIn';
import { getMovement } from '../../domain/accounts/api';
import { signIn, verifySignIn } from '../../domain/auth/api';
import { getMandate, refuseRibaBill } from '../../domain/collections/api';
import { listArticles } from '../../domain/content/api';
import { authoriseOrder, createOrder } from '../../domain/investments/api';
import { createOperation, getOperation } from '../../domain/payments/api';
import { saveApplication } from '../../domain/products/api';
import { PRODUCTS } from '../../domain/products/products';
import { getProposal } from '../../domain/proposals/api';
import { checkPayee } from '../../domain/transfers/api';
import { authScreens } from '../screens/auth/screens';
import ErrorState from '../screens/components/ErrorState';
import Skeleton from '../screens/components/Skeleton';
import { useAppSelector } from '../store/hooks';
import { areaScreens } from './areaScreens';
import { builtOnArrival } from './builtOnArrival';

const answers = readAnswers();
const canned = endpoint => answers[callName(endpoint)][0].body;
const each = (name, ...values) => values.map(value => ({ [name]: value }));

const { accountId, id: movementId } = canned(getMovement);
const order = canned(createOrder);
const application = canned(saveApplication);
const proposal = canned(getProposal);

const PARAMS = {
  Tabs: each('screen', 'Home', 'Pay', 'Investments', 'Shop', 'Impact'),
  SignInCode: { challenge: canned(signIn) },
  Locked: { lockedUntil: canned(signIn).expiresAt },
  AccountDetail: { accountId },
  MovementDetail: { accountId, movementId },
  Months: { accountId },
  Receive: { accountId },
  Review: { operationId: canned(createOperation).id, draftName: 'topUp' },
  Outcome: { operationId: canned(getOperation).id },
  Transfer: each('kind', 'transfer', 'instantTransfer'),
  PayeeCheck: {
    request: answers[callName(createOperation)].at(-1).body,
    check: { ...canned(checkPayee), result: 'noMatch' },
  },
  RaiseLimits: { limits: { perPaymentCents: null, perDayCents: null } },
  TopUp: { kind: 'topUp' },
  Slip: each('kind', 'postalSlip', 'arrowSlip', 'mav', 'rav', 'cbill'),
  F24: { kind: 'f24' },
  VehicleTax: { kind: 'vehicleTax' },
  RibaBill: { billId: canned(refuseRibaBill).id },
  Mandate: { mandateId: canned(getMandate).id },
  Instrument: { isin: order.positionIsin },
  OrderForm: { isin: order.positionIsin, side: 'buy' },
  OrderReview: { order, draftName: 'order' },
  Order: { order: canned(authoriseOrder) },
  Proposal: { id: proposal.id },
  AcceptProposal: { id: proposal.id },
  Document: { document: proposal.documents[0], mode: 'toSign', following: [] },
  Product: each('product', ...PRODUCTS),
  ProductForm: each('product', ...PRODUCTS),
  Application: { id: application.id },
  SignApplication: { id: application.id },
  Article: { article: canned(listArticles).items[0] },
};

const SCREENS = {
  Welcome: () => import('../screens/auth/WelcomeScreen'),
  Tabs: () => import('./Tabs'),
  ...authScreens,
  ...areaScreens,
};
const cases = Object.keys(SCREENS).flatMap(name =>
  [PARAMS[name]].flat().map(params => ({ name, params })),
);

const Stack = createNativeStackNavigator();
const layout = { x: 0, y: 0, width: 390, height: 844 };
const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
let api;

beforeAll(async () => {
  api = await startCannedApi({ host: '127.0.0.1', port: 0 });
  // Node has these, but Hermes lacks them on one phone or both.
  delete Intl.PluralRules;
  delete Intl.RelativeTimeFormat;
  delete Intl.ListFormat;
  delete Intl.DisplayNames;
  delete Intl.Segmenter;
  delete Intl.NumberFormat.prototype.formatToParts;
  delete Array.prototype.toSorted;
});
beforeEach(jest.clearAllMocks);
afterAll(() => api.stop());

/** Makes `loaded` wait for the calls that show no skeleton of their own. */
const OpenCalls = () =>
  useAppSelector(state =>
    Object.values(state.api.queries).some(query => query.status === 'pending'),
  ) && <Skeleton />;

const loaded = () =>
  waitFor(
    () => {
      expect(screen.queryByTestId('still-loading')).toBeNull();
      expect(screen.UNSAFE_queryAllByType(Skeleton).length).toBe(0);
    },
    { timeout: 30_000 },
  );

// A browser forgives text outside a Text, but a phone does not.
const strayText = node =>
  typeof node === 'string'
    ? [node]
    : node.type === 'Text'
      ? []
      : (node.children ?? []).flatMap(strayText);

test.each(cases)(
  '$name draws its data, given $params',
  async ({ name, params }) => {
    const device = memoryDevice({ serverUrl: api.url });
    await rememberSignIn(device, canned(verifySignIn), 'it');
    renderInApp(
      <>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name={name}
            component={builtOnArrival(SCREENS[name])}
            initialParams={params}
          />
        </Stack.Navigator>
        <OpenCalls />
      </>,
      device,
    );
    await loaded();
    // Lists and charts draw nothing until they know their size.
    for (const view of screen.root.findAll(
      node => typeof node.type === 'string' && node.props.onLayout,
    ))
      fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} });
    await loaded();

    expect(strayText(screen.toJSON())).toEqual([]);
    expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
    expect(
      screen.UNSAFE_queryAllByType(ErrorState).map(state => state.props.error),
    ).toEqual([]);
    expect(
      [device.reportError, ...complaints].flatMap(spy => spy.mock.calls),
    ).toEqual([]);
    screen.unmount();
  },
);
