import { useEffect, useRef } from 'react';
import Missing from './Missing';
import useBuilder from './useBuilder';

/** Makes a screen of a component that needs the `builder` of its route's `id`. `find` picks the `part` of it that the route names. */
const withBuilder = (Component, find = () => true) => {
  const BuilderScreen = ({ route, navigation }) => {
    const { ready, builder } = useBuilder(route.params.id);
    const part = builder && find(builder.value, route.params);

    // A screen that slides away keeps its last look, though what it showed may just have been removed.
    const leaving = useRef(false);
    const shown = useRef(null);
    useEffect(() => navigation.addListener('beforeRemove', () => (leaving.current = true)), [navigation]);
    if (leaving.current) return shown.current;
    shown.current = part ? <Component builder={builder} part={part} params={route.params} navigation={navigation} /> : <Missing ready={ready} />;
    return shown.current;
  };
  return BuilderScreen;
};

export default withBuilder;
