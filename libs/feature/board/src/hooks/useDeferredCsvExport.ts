import { useActions } from '@fivebar/shared-store';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

// The navigator reports no event when a sheet that it popped has left the screen.
const SHEET_DISMISSAL_MS = 500;

/**
 * Exports the open group once the menu has closed. On iOS, a share sheet presented by a closing
 * sheet is dismissed with it.
 */
export function useDeferredCsvExport(
  isRequested: boolean,
  onRequestHandled: () => void,
): void {
  const { exportOpenGroupCsv } = useActions();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isRequested || !isFocused) return;
    const timer = setTimeout(() => {
      onRequestHandled();
      void exportOpenGroupCsv();
    }, SHEET_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isRequested, isFocused, onRequestHandled, exportOpenGroupCsv]);
}
