import Screen from '../../components/Screen';

const DashboardHome = () => <Screen title="Dashboard" />;

export default DashboardHome;
