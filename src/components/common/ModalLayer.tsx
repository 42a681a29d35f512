import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';

interface Layer {
  /** Called by Android's back button while this layer is the top one. */
  onRequestClose: () => void;
  children: ReactNode;
}

type SetLayers = Dispatch<SetStateAction<Map<string, Layer>>>;

const SetNestedLayersContext = createContext<SetLayers | null>(null);

function RootLayer(rootLayer: Layer): ReactElement {
  const [nestedLayers, setNestedLayers] = useState(new Map<string, Layer>());
  const layers = new Map([['root', rootLayer], ...nestedLayers]);
  const topLayer = [...layers.values()].at(-1);

  // No animationType: iOS refuses to present a modal while another one is still animating out.
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={topLayer?.onRequestClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <SetNestedLayersContext value={setNestedLayers}>
            {[...layers].map(([id, layer]) => (
              <View key={id} aria-hidden={layer !== topLayer} collapsable={false} style={StyleSheet.absoluteFill}>
                {layer.children}
              </View>
            ))}
          </SetNestedLayersContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function NestedLayer({ setLayers, onRequestClose, children }: Layer & { setLayers: SetLayers }): null {
  const id = useId();

  useLayoutEffect(() => {
    setLayers((layers) => new Map(layers).set(id, { onRequestClose, children }));
  }, [setLayers, id, onRequestClose, children]);

  useLayoutEffect(() => {
    // A field of the covered layer would keep the focus.
    Keyboard.dismiss();
    return () => setLayers((layers) => new Map([...layers].filter(([layerId]) => layerId !== id)));
  }, [setLayers, id]);

  return null;
}

/**
 * Covers the screen above the keyboard while it is mounted. Nested layers share the Modal of the outermost one,
 * because iOS leaves the outer of two nested Modals on screen, unresponsive, when both close at once.
 * The children of a nested layer therefore read the React contexts of the outermost layer.
 */
export function ModalLayer(layer: Layer): ReactElement {
  const setLayers = useContext(SetNestedLayersContext);
  return setLayers ? <NestedLayer {...layer} setLayers={setLayers} /> : <RootLayer {...layer} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
