import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface ScaleToFitProps {
  /** The space between the children, which are laid out in a row. */
  gap?: number;
  /** The view's width must come from this or from its parent, never from its content. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // Wider than any screen, so that the content is measured on one line.
  track: { width: 4000, alignItems: 'center', pointerEvents: 'box-none' },
  content: { flexDirection: 'row', alignItems: 'center' },
});

/** Centres a row of content, and scales it down if its measured width exceeds the view's. */
export function ScaleToFit({ gap, style, children }: ScaleToFitProps): ReactElement {
  const widthsRef = useRef({ container: 0, content: 0 });
  const [scale, setScale] = useState(1);

  function updateScale(view: 'container' | 'content', event: LayoutChangeEvent): void {
    widthsRef.current[view] = event.nativeEvent.layout.width;
    const { container, content } = widthsRef.current;
    // A hidden view reports zero.
    if (container > 0 && content > 0) {
      setScale(Math.min(1, container / content));
    }
  }

  return (
    <View style={[styles.container, style]} onLayout={event => updateScale('container', event)}>
      <View style={styles.track}>
        <View
          style={[styles.content, { gap, transform: [{ scale }] }]}
          onLayout={event => updateScale('content', event)}
        >
          {children}
        </View>
      </View>
    </View>
  );
}
