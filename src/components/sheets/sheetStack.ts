import { createContext, type ReactNode, useContext } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface OpenSheet {
  id: string;
  title: string;
  onClose: () => void;
  content: ReactNode;
}

interface SheetStackState {
  /** Back to front, in the order of opening. */
  sheets: readonly OpenSheet[];
  /** Waiting for the native modal's dismissal. */
  pendingActions: readonly (() => void)[];
  /** Adds `sheet` on top, or updates the sheet that has its `id`. */
  setSheet: (sheet: OpenSheet) => void;
  removeSheet: (id: string) => void;
  enqueueAction: (action: () => void) => void;
  runPendingActions: () => void;
}

/** The open sheets of one window. */
export type SheetStack = StoreApi<SheetStackState>;

export function createSheetStack(): SheetStack {
  return createStore<SheetStackState>((set, get) => ({
    sheets: [],
    pendingActions: [],
    setSheet(sheet) {
      const { sheets } = get();
      if (sheets.some(({ id }) => id === sheet.id)) {
        set({ sheets: sheets.map((other) => (other.id === sheet.id ? sheet : other)) });
        return;
      }
      // A KeyboardAvoidingView ignores a keyboard that opened before it mounted.
      if (sheets.length > 0) Keyboard.dismiss();
      set({ sheets: [...sheets, sheet] });
    },
    removeSheet: (id) => set({ sheets: get().sheets.filter((sheet) => sheet.id !== id) }),
    enqueueAction: (action) => set({ pendingActions: [...get().pendingActions, action] }),
    runPendingActions() {
      const { pendingActions } = get();
      if (pendingActions.length === 0) return;
      set({ pendingActions: [] });
      for (const action of pendingActions) action();
    },
  }));
}

export const SheetStackContext = createContext<SheetStack | undefined>(undefined);

export function useSheetStack(): SheetStack {
  const stack = useContext(SheetStackContext);
  if (!stack) throw new Error('useSheetStack must be called below <SheetOutlet>');
  return stack;
}
