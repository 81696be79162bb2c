import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import Missing from './Missing';
import useBuilder from './useBuilder';

/** Makes a screen of a component that needs the `builder` of its route's `id`. `find` picks the `part` of it that the route names. */
const withBuilder = (Component, find = () => true) => {
  const BuilderScreen = ({ route, navigation }) => {
    // A screen that is covered or sliding away is not redrawn. That keeps typing quick, and a removed part does not flash as missing.
    const shown = useRef(null);
    const isInView = useIsFocused() && navigation.isFocused();
    const { source, builder } = useBuilder(isInView ? route.params.id : undefined);
    if (!isInView) return shown.current;
    const part = builder && find(builder.value, route.params);
    shown.current = part ? <Component builder={builder} part={part} params={route.params} navigation={navigation} /> : <Missing source={source} />;
    return shown.current;
  };
  return BuilderScreen;
};

export default withBuilder;
