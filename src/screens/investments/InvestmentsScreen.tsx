const InvestmentsScreen = () => null;

export default InvestmentsScreen;
