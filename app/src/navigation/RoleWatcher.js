import { useEffect, useRef } from 'react';
import { showMessage } from 'react-native-flash-message';
import { capitalize } from '#rules/text';

/** Says why screens and cases have come or gone. */
const RoleWatcher = ({ role }) => {
  const told = useRef(role);
  useEffect(() => {
    if (told.current !== role) showMessage({ message: `Your role is now ${capitalize(role)}.`, type: 'info', duration: 7000 });
    told.current = role;
  }, [role]);
  return null;
};

export default RoleWatcher;
