import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

// Sheets and dialogs are ordinary views instead of React Native's Modal: iOS cannot present one
// Modal while another is closing, and a Modal is outside the gesture handler's root view.

type OverlayMap = ReadonlyMap<string, ReactNode>;

const OverlayContext = createContext<Dispatch<SetStateAction<OverlayMap>> | undefined>(undefined);

/** Displays the `Overlay` elements inside it above `children`, the most recent on top. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlays, setOverlays] = useState<OverlayMap>(new Map());
  return (
    <OverlayContext value={setOverlays}>
      <View collapsable={false} aria-hidden={overlays.size > 0} style={styles.content}>
        {children}
      </View>
      {[...overlays].map(([id, overlay], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {overlay}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders `children` in the nearest `OverlayHost`. They see only the contexts above that host. */
export function Overlay({ children }: PropsWithChildren) {
  const id = useId();
  const setOverlays = useContext(OverlayContext);
  if (!setOverlays) throw new Error('Overlay requires an OverlayHost ancestor');

  useLayoutEffect(() => {
    setOverlays((overlays) => new Map(overlays).set(id, children));
  }, [id, children, setOverlays]);

  useLayoutEffect(() => {
    return () => setOverlays((overlays) => new Map([...overlays].filter(([key]) => key !== id)));
  }, [id, setOverlays]);

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
