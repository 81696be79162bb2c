import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from 'styled-components/native';

// A scroll view clones its refresh control, and on Android passes it the content, so the other props must go through.
const PullToRefresh = ({ onRefresh, ...props }) => {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async () => {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.primary} colors={[colors.header]} {...props} />;
};

export default PullToRefresh;
