import { createContext, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';

/** Given by FormBody: `{ views, onFocus, onBlur }`, where `views` maps a path to its field's view. */
export const Anchors = createContext(null);

/** Marks where the field of an error path is, so that a FormBody around it can scroll there. */
const Anchor = ({ path, children }) => {
  const anchors = useContext(Anchors);
  const view = useRef(null);

  useEffect(() => {
    anchors?.views.set(path, view.current);
    return () => anchors?.views.delete(path);
  }, [anchors, path]);

  const focus = (event) => {
    // The innermost field is the one being typed in.
    event.stopPropagation();
    anchors?.onFocus(path);
  };

  return (
    <View ref={view} collapsable={false} testID={path} onFocus={focus} onBlur={anchors?.onBlur}>
      {children}
    </View>
  );
};

export default Anchor;
