import { useEffect, useRef, useState, type ComponentType, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import type { StopsMapProps } from '../../../src/native/types/map';
import type { Simulator } from '../../Simulator';
import { Basemap } from './Basemap';
import { createProjection, type Projection, type Size } from './projection';

const MARKER_BOX_SIZE = 48;

function MapContent(props: StopsMapProps & { projection: Projection; size: Size }): ReactNode {
  const { projection, size, pathColor } = props;
  const points = props.path
    .map(projection.toPoint)
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
  const line = {
    points,
    fill: 'none',
    stroke: pathColor,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden style={styles.content}>
      <Svg {...size}>
        <Basemap projection={projection} size={size} isDark={props.isDark} />
        <Polyline {...line} strokeWidth={10} strokeOpacity={0.16} />
        <Polyline {...line} strokeWidth={3} strokeDasharray={[6, 7]} />
      </Svg>
      {props.markers.map(({ key, position, element }) => {
        const { x, y } = projection.toPoint(position);
        return (
          <View key={key} style={[styles.marker, { left: x, top: y }]}>
            {element}
          </View>
        );
      })}
    </View>
  );
}

/** Creates a map that draws the stops to scale. Its tiles fail when it opens with the network off. */
export function createStopsMap(simulator: Simulator): ComponentType<StopsMapProps> {
  return function StopsMap(props: StopsMapProps): ReactNode {
    const { bounds, padding, onPress, onLoadError } = props;
    const viewRef = useRef<View>(null);
    const [size, setSize] = useState<Size>();
    const [hasTiles] = useState(simulator.state.isOnline);
    useEffect(() => {
      if (!hasTiles) {
        onLoadError();
      }
    }, [hasTiles, onLoadError]);

    const projection = size && createProjection(bounds, size, padding);
    const handlePress = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void =>
      viewRef.current?.measureInWindow((left, top) => {
        if (projection) {
          onPress?.(projection.toPosition({ x: pageX - left, y: pageY - top }));
        }
      });
    return (
      <Pressable
        ref={viewRef}
        testID="stops-map"
        tabIndex={-1}
        style={styles.map}
        onPress={handlePress}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen below the current one is laid out with no size.
          if (layout.width > 2 * padding) {
            setSize({ width: layout.width, height: layout.height });
          }
        }}
      >
        {size && projection && <MapContent {...props} projection={projection} size={size} />}
      </Pressable>
    );
  };
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', pointerEvents: 'none' },
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
