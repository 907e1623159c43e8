const PayScreen = () => null;

export default PayScreen;
