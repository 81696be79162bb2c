import { useEffect, useMemo, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import ScrollBody from '../ScrollBody';
import Stack from '../Stack';
import { Anchors } from './Anchor';

const MARGIN = 16;

const measure = (view, within) => new Promise((resolve) => view.measureLayout(within, (_, top, __, height) => resolve({ top, height })));

const viewNearest = (views, path) => views.get(path) ?? (path.includes('.') ? viewNearest(views, path.replace(/\.[^.]*$/, '')) : undefined);

// Within `answers` or `persons` the paths are already in the order of the screen, so only the first of each can be the topmost.
const firstOfEachPart = (paths) => [...new Map([...paths].reverse().map((path) => [path.split('.')[0], path])).values()];

/**
 * A ScrollBody for long forms. It keeps the field being typed in above the keyboard, and each time `problems` is a new
 * error map it scrolls to the topmost of them.
 */
const FormBody = ({ problems, children }) => {
  const scroller = useRef(null);
  const content = useRef(null);
  const offset = useRef(0);
  const focused = useRef(null);
  const anchors = useMemo(() => ({ views: new Map(), onFocus: (path) => (focused.current = path), onBlur: () => (focused.current = null) }), []);

  useEffect(() => {
    const found = firstOfEachPart(Object.keys(problems ?? {})).flatMap((path) => {
      const view = viewNearest(anchors.views, path);
      return view ? [measure(view, content.current).then(({ top }) => ({ top, path }))] : [];
    });
    Promise.all(found).then((places) => {
      const [first] = places.sort((a, b) => a.top - b.top);
      if (!first) return;
      scroller.current?.scrollTo({ y: first.top });
      AccessibilityInfo.announceForAccessibility(problems[first.path]);
    });
  }, [anchors, problems]);

  // The keyboard takes its room from this view, so a change of height is the sign that it has opened.
  const uncover = async ({ nativeEvent: { layout } }) => {
    const view = anchors.views.get(focused.current);
    if (!view) return;
    const { top, height } = await measure(view, content.current);
    const y = top + height + 2 * MARGIN - layout.height;
    if (y > offset.current) scroller.current?.scrollTo({ y });
  };

  return (
    <ScrollBody
      ref={scroller}
      testID="form"
      onLayout={uncover}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={50}>
      <View ref={content} collapsable={false}>
        <Anchors value={anchors}>
          <Stack gap={24}>{children}</Stack>
        </Anchors>
      </View>
    </ScrollBody>
  );
};

export default FormBody;
