/** A phone moves its screen reader to each new screen by itself. See the browser's twin. */
const useKeptFocus = () => undefined;

export default useKeptFocus;
