import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from './layoutStyles';

/** The content of each mounted SheetPortal by its id, in the order of mounting. */
type Layers = ReadonlyMap<string, ReactNode>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>>>(() => {
  throw new Error('SheetPortal requires a SheetHost ancestor');
});

/** Draws sheets over `children`. Screen readers reach only the topmost layer. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layers>(new Map());
  return (
    <SetLayersContext value={setLayers}>
      {/* Not collapsable, so that hiding it does not move the native screens to another parent. */}
      <View collapsable={false} aria-hidden={layers.size > 0} style={layoutStyles.fill}>
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </SetLayersContext>
  );
}

/** Renders `children` in the SheetHost, and so with the host's React contexts. */
export function SheetPortal({ children }: { children: ReactNode }): null {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  useLayoutEffect(
    () => setLayers(layers => new Map(layers).set(id, children)),
    [children, id, setLayers],
  );
  useLayoutEffect(
    () => () => setLayers(layers => new Map([...layers].filter(([layerId]) => layerId !== id))),
    [id, setLayers],
  );
  return null;
}
