import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetPanel, type SheetContent } from './SheetPanel';

/** In opening order. */
type SheetsById = Record<string, SheetContent>;
type SetSheets = Dispatch<SetStateAction<SheetsById>>;

const NestedSheetsContext = createContext<SetSheets | null>(null);

/** Draws `sheet` and every sheet nested in it. */
function SheetModal({ sheet }: { sheet: SheetContent }) {
  const insets = useSafeAreaInsets();
  const [nestedSheets, setNestedSheets] = useState<SheetsById>({});
  const topSheet = Object.values(nestedSheets).at(-1) ?? sheet;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={topSheet.title}
      onRequestClose={topSheet.onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <NestedSheetsContext value={setNestedSheets}>
          <View style={styles.fill}>
            <SheetPanel {...sheet} isCovered={sheet !== topSheet} />
            {Object.entries(nestedSheets).map(([id, nestedSheet]) => (
              <SheetPanel key={id} {...nestedSheet} isCovered={nestedSheet !== topSheet} />
            ))}
          </View>
        </NestedSheetsContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Passes `sheet` to the enclosing `SheetModal` for as long as it is mounted. */
function SheetPortal({ sheet, setSheets }: { sheet: SheetContent; setSheets: SetSheets }) {
  const id = useId();

  useLayoutEffect(() => {
    setSheets((sheets) => ({ ...sheets, [id]: sheet }));
  }, [id, sheet, setSheets]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setSheets(({ [id]: _closedSheet, ...openSheets }) => openSheets);
  }, [id, setSheets]);

  return null;
}

/**
 * The frame that `Sheet` and `ConfirmDialog` share. Nested frames use one native modal: when two
 * unmount together, iOS dismisses only the inner one, and the outer one then blocks every touch.
 */
export function SheetFrame(sheet: SheetContent) {
  const setSheets = use(NestedSheetsContext);
  return setSheets ? (
    <SheetPortal sheet={sheet} setSheets={setSheets} />
  ) : (
    <SheetModal sheet={sheet} />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
