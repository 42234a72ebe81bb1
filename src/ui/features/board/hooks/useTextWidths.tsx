import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BoardText } from '../components/BoardText';

const PROBE_FONT_SIZE = 50;

interface TextWidths {
  /** Returns a text's width in the board's font. It is infinite until the text is measured. */
  getWidthEm(text: string): number;
  /** Must be rendered. It lays out the unmeasured texts invisibly. */
  probe: ReactElement | null;
}

const styles = StyleSheet.create({
  probe: {
    position: 'absolute',
    width: 100 * PROBE_FONT_SIZE,
    alignItems: 'flex-start',
    opacity: 0,
    pointerEvents: 'none',
  },
});

/** Measures `texts` with the platform's text engine, which knows the fallback fonts too. */
export function useTextWidths(texts: string[]): TextWidths {
  const [widthsEm, setWidthsEm] = useState<ReadonlyMap<string, number>>(new Map());
  const unmeasuredTexts = texts.filter(text => !widthsEm.has(text));

  function storeWidth(text: string, width: number): void {
    // A hidden screen reports zero.
    if (width > 0) {
      setWidthsEm(previous => new Map(previous).set(text, width / PROBE_FONT_SIZE));
    }
  }

  return {
    getWidthEm: text => widthsEm.get(text) ?? Infinity,
    probe:
      unmeasuredTexts.length === 0 ? null : (
        <View aria-hidden style={styles.probe}>
          {unmeasuredTexts.map(text => (
            <BoardText
              key={text}
              size={PROBE_FONT_SIZE}
              onLayout={event => storeWidth(text, event.nativeEvent.layout.width)}
            >
              {text}
            </BoardText>
          ))}
        </View>
      ),
  };
}
