const PaymentActions = (_props: { operationId: string }) => null;

export default PaymentActions;
