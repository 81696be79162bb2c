const RiskTab = () => null;

export default RiskTab;
