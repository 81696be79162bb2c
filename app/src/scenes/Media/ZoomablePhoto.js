import { useEffect, useRef, useState } from 'react';
import { Animated, Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

const MAX_SCALE = 8;
const TAP_SCALE = 3;
// Android refuses to draw a picture of more than 100 MB, at four bytes a pixel.
const MAX_WHOLE_PIXELS = 25_000_000;

const within = (value, low, high) => Math.min(high, Math.max(low, value));

// Android reduces a large picture as it decodes it, unless the method is "none". Until the size is known, there is no method.
const useResizeMethod = ({ uri }) => {
  const [method, setMethod] = useState(null);
  useEffect(() => {
    const choose = (width, height) => setMethod(width * height <= MAX_WHOLE_PIXELS ? 'none' : 'scale');
    Image.getSize(uri, choose, () => setMethod('scale'));
  }, [uri]);
  return method;
};

/** A photo to pinch, double-tap and drag, for reading a number plate or a serial number. */
const ZoomablePhoto = ({ source, label, onError }) => {
  const resizeMethod = useResizeMethod(source);
  const frame = useRef({ width: 0, height: 0 });
  const view = useRef({ scale: 1, x: 0, y: 0 });
  const [shown] = useState(() => ({ scale: new Animated.Value(1), x: new Animated.Value(0), y: new Animated.Value(0) }));

  const move = (change) => {
    const wanted = { ...view.current, ...change(view.current) };
    const scale = within(wanted.scale, 1, MAX_SCALE);
    const inFrame = (offset, side) => within(offset, (side * (1 - scale)) / 2, (side * (scale - 1)) / 2);
    view.current = { scale, x: inFrame(wanted.x, frame.current.width), y: inFrame(wanted.y, frame.current.height) };
    for (const key of Object.keys(shown)) shown[key].setValue(view.current[key]);
  };

  const zoomBy = ({ scaleChange }) =>
    move(({ scale, x, y }) => {
      const by = within(scale * scaleChange, 1, MAX_SCALE) / scale;
      return { scale: scale * by, x: x * by, y: y * by };
    });
  const dragBy = ({ changeX, changeY }) => move(({ x, y }) => ({ x: x + changeX, y: y + changeY }));
  const toggleAt = ({ x, y }) =>
    move(({ scale }) => ({
      scale: scale > 1 ? 1 : TAP_SCALE,
      x: (frame.current.width / 2 - x) * (TAP_SCALE - 1),
      y: (frame.current.height / 2 - y) * (TAP_SCALE - 1),
    }));

  const gesture = useSimultaneousGestures(
    usePinchGesture({ disableReanimated: true, onUpdate: zoomBy }),
    usePanGesture({ disableReanimated: true, onUpdate: dragBy }),
    useTapGesture({ disableReanimated: true, numberOfTaps: 2, onActivate: toggleAt })
  );

  const transform = [{ translateX: shown.x }, { translateY: shown.y }, { scale: shown.scale }];
  // A Modal is a window of its own on Android, outside the app's gesture root.
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill} collapsable={false} onLayout={({ nativeEvent }) => (frame.current = nativeEvent.layout)}>
          {resizeMethod && (
            <Animated.Image
              source={source}
              alt={label}
              aria-label={label}
              resizeMode="contain"
              resizeMethod={resizeMethod}
              style={[StyleSheet.absoluteFill, { transform }]}
              onError={onError}
            />
          )}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
};

export default ZoomablePhoto;
