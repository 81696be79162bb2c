import Screen from '../../components/Screen';

const IncidentList = () => <Screen title="Incidents" />;

export default IncidentList;
