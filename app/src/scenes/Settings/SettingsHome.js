import Screen from '../../components/Screen';

const SettingsHome = () => <Screen title="Settings" />;

export default SettingsHome;
