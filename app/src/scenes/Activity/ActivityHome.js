import Screen from '../../components/Screen';

const ActivityHome = () => <Screen title="Activity" />;

export default ActivityHome;
