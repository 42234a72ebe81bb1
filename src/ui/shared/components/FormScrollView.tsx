import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '../theme/metrics';

/** Room above a revealed message for the field that it is about. */
const FIELD_HEIGHT = 88;

interface FormScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface Span {
  top: number;
  bottom: number;
}

/** Scrolls a view into view, and returns a function that withdraws the request. */
const RevealContext = createContext<((target: View) => () => void) | null>(null);

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

function measureSpan(target: View, content: View): Promise<Span> {
  return new Promise(resolve =>
    target.measureLayout(content, (_x, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );
}

/** Returns the scroll offset nearest to `offset` that shows `span`, and its field if there is room. */
function getRevealOffset(span: Span, offset: number, viewportHeight: number): number {
  const minOffset = Math.min(span.top, span.bottom + SPACING.md - viewportHeight);
  return Math.max(0, minOffset, Math.min(offset, span.top - FIELD_HEIGHT));
}

/** A scroll view whose buttons do not blur a field, and whose content can ask to be in view. */
export function FormScrollView({ contentStyle, children }: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  // The topmost is kept in view, also when the keyboard opens, until the user touches the content.
  const targetsRef = useRef(new Set<View>());

  const scrollToTargets = useCallback(async () => {
    const content = contentRef.current;
    const targets = [...targetsRef.current];
    if (content === null || targets.length === 0) {
      return;
    }
    const spans = await Promise.all(targets.map(target => measureSpan(target, content)));
    const topSpan = spans.reduce((top, span) => (span.top < top.top ? span : top));
    const { offset, height } = viewportRef.current;
    scrollViewRef.current?.scrollTo({ y: getRevealOffset(topSpan, offset, height) });
  }, []);

  const revealTarget = useCallback(
    (target: View) => {
      targetsRef.current.add(target);
      // Before the first layout the viewport has no height, and that layout scrolls instead.
      if (viewportRef.current.height > 0) {
        scrollToTargets();
      }
      return () => {
        targetsRef.current.delete(target);
      };
    },
    [scrollToTargets],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      scrollEventThrottle={16}
      onScroll={event => (viewportRef.current.offset = event.nativeEvent.contentOffset.y)}
      onTouchStart={() => targetsRef.current.clear()}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        scrollToTargets();
      }}
    >
      <View ref={contentRef} style={[styles.content, contentStyle]}>
        <RevealContext value={revealTarget}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

/**
 * Returns a ref for a view in a Screen or a SheetBody. The view scrolls into view whenever
 * `revealKey` takes a new value other than null.
 */
export function useScrollIntoView(revealKey: unknown): RefObject<View | null> {
  const revealTarget = useContext(RevealContext);
  const targetRef = useRef<View>(null);
  useEffect(
    () => (revealKey !== null && targetRef.current ? revealTarget?.(targetRef.current) : undefined),
    [revealKey, revealTarget],
  );
  return targetRef;
}
