import ActivityHome from '../scenes/Activity/ActivityHome';
import DashboardHome from '../scenes/Dashboard/DashboardHome';
import IncidentList from '../scenes/Incidents/IncidentList';
import SettingsHome from '../scenes/Settings/SettingsHome';

export const tabs = [
  { name: 'Incidents', path: 'incidents', home: IncidentList },
  { name: 'Activity', path: 'activity', home: ActivityHome },
  { name: 'Dashboard', path: 'dashboard', home: DashboardHome },
  { name: 'Settings', path: 'settings', home: SettingsHome },
];
