const ImpactScreen = () => null;

export default ImpactScreen;
