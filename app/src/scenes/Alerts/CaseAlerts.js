const CaseAlerts = () => null;

export default CaseAlerts;
