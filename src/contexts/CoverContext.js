import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds the element that hides the app while it is locked, or null. */
export const CoverContext = createContext(null);

/**
 * Hides children behind the cover and keeps them mounted, so that a form keeps its input.
 * A modal is a native window above the app's root, so each modal needs a Coverable of its own.
 */
export function Coverable({ children }) {
  const cover = useContext(CoverContext);
  return (
    <>
      <View collapsable={false} aria-hidden={cover !== null} style={[styles.content, cover && styles.hidden]}>
        {children}
      </View>
      {cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
