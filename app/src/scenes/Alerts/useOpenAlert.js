import { CommonActions, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

/** A function that opens the case of `{ incidentId }`, or with none the list of alerts. Back returns to whatever was being written. */
const useOpenAlert = () => {
  const root = useContext(NavigationContainerRefContext);
  return useCallback(
    ({ incidentId }) => {
      const { name, params } = root.getCurrentRoute() ?? {};
      if (!incidentId) root.navigate('Alerts');
      else if (name === 'Case' && params.id === incidentId) root.dispatch(CommonActions.setParams({ tab: 'details' }));
      else root.dispatch(StackActions.push('Case', { id: incidentId }));
    },
    [root]
  );
};

export default useOpenAlert;
