import { useMemo } from 'react';
import { useStore } from 'zustand';
import { omitDismissedItems } from '../../domain/bell/bellDismissal';
import { type BellItems, flattenItems, getPendingItems } from '../../domain/bell/bellItems';
import { useRuntime } from '../../runtime/runtimeContext';
import { useMinuteStartMs } from '../useSystemState';

interface Bell {
  /** The pending items that are not dismissed. */
  items: BellItems;
  itemCount: number;
  clearAll(): void;
}

export function useBell(): Bell {
  const { stores } = useRuntime();
  const nowMs = useMinuteStartMs();
  const focusSession = useStore(stores.focusSession, (state) => state.data);
  const habits = useStore(stores.habits, (state) => state.data);
  const logsByMonth = useStore(stores.habitLogs, (state) => state.logsByMonth);
  const tasks = useStore(stores.tasks, (state) => state.data);
  const dismissals = useStore(stores.bellDismissals, (state) => state.data);

  const pendingItems = useMemo(
    () => getPendingItems({ focusSession, habits, logsByMonth, tasks }, nowMs),
    [focusSession, habits, logsByMonth, tasks, nowMs],
  );
  const items = useMemo(
    () => omitDismissedItems(pendingItems, dismissals),
    [pendingItems, dismissals],
  );

  function clearAll(): void {
    if (!stores.bellDismissals.dismissAll(pendingItems)) {
      stores.snackbar.showMessage({ text: 'Tarn couldn’t read its data, so nothing was cleared.' });
    }
  }

  return { items, itemCount: flattenItems(items).length, clearAll };
}
