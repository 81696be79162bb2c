import Missing from './Missing';
import useBuilder from './useBuilder';

/** Makes a screen of a component that needs the `builder` of its route's `id`. `find` picks the `part` of it that the route names. */
const withBuilder = (Component, find = () => true) => {
  const BuilderScreen = ({ route, navigation }) => {
    const { ready, builder } = useBuilder(route.params.id);
    const part = builder && find(builder.value, route.params);
    return part ? <Component builder={builder} part={part} params={route.params} navigation={navigation} /> : <Missing ready={ready} />;
  };
  return BuilderScreen;
};

export default withBuilder;
