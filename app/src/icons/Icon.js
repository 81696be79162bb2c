import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { useTheme } from 'styled-components/native';

/** A Material Design icon. It only decorates: the control around it carries the label. */
const Icon = ({ name, tone = 'muted', size = 22, color }) => {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={color ?? colors[tone]} aria-hidden />;
};

export default Icon;
