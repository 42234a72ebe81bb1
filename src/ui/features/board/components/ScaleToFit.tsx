import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useMeasuredSize } from '../hooks/useMeasuredSize';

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
  const [container, handleContainerLayout] = useMeasuredSize();
  const [content, handleContentLayout] = useMeasuredSize();
  const scale = container && content ? Math.min(1, container.width / content.width) : 1;
  return (
    <View style={[styles.container, style]} onLayout={handleContainerLayout}>
      <View style={styles.track}>
        <View
          style={[styles.content, { gap, transform: [{ scale }] }]}
          onLayout={handleContentLayout}
        >
          {children}
        </View>
      </View>
    </View>
  );
}
