import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { displayLabel, type Heater } from '@/db/heater';
import { findGaps, nameGaps } from '@/db/rules/gaps';
import { useAppDispatch, useAppSelector } from '@/db/store/hooks';
import { UNDO_MS, undoEnded, type UndoKind } from '@/db/store/undo-slice';
import { undo } from '@/db/store/undoable-actions';
import { countOf, shorten } from '@/db/text';
import { moveFocusTo } from '../ui/focus';
import { Snackbar } from '../ui/snackbar';
import { ToastHost } from '../ui/toast';

const ABOVE_TAB_BAR = 76;

function describe(kind: UndoKind, heaters: Heater[]): string {
  const [only] = heaters;
  const verb = kind === 'deleted' ? 'Deleted' : 'Filed';
  if (!only || heaters.length > 1) return `${verb} ${countOf(heaters.length, 'heater')}`;
  const gaps = kind === 'filed' ? findGaps(only) : [];
  const left = gaps.length > 0 ? ` without its ${nameGaps(gaps)}` : '';
  return `${verb} “${shorten(displayLabel(only), 30)}”${left}`;
}

function UndoBar({ kind }: { kind: UndoKind }): ReactElement | null {
  const dispatch = useAppDispatch();
  const heaters = useAppSelector((state) => state.undo[kind]);
  const button = useRef<View>(null);
  useEffect(() => {
    if (heaters.length === 0) return;
    // The keyboard would cover the bar.
    Keyboard.dismiss();
    // The control that had the focus went with the heater, and 5 seconds is too short to look.
    if (kind === 'deleted') moveFocusTo(button.current);
    const timer = setTimeout(() => dispatch(undoEnded(kind)), UNDO_MS);
    return () => clearTimeout(timer);
  }, [dispatch, heaters, kind]);
  if (heaters.length === 0) return null;
  return (
    <Snackbar
      ref={button}
      message={describe(kind, heaters)}
      action={{ label: 'Undo', onPress: () => dispatch(undo(kind)) }}
    />
  );
}

/** Undo has its own place, since the toast library has one slot and the next toast would take it. */
export function MessageBars(): ReactElement {
  return (
    <View style={[styles.bars, { bottom: useSafeAreaInsets().bottom + ABOVE_TAB_BAR }]}>
      <ToastHost />
      <UndoBar kind="filed" />
      <UndoBar kind="deleted" />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
});
