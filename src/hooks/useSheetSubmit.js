import { useMemo } from 'react';
import { useFilters } from '../providers/FilterProvider';
import { oneAtATime } from './oneAtATime';
import { useAttempt } from './useAttempt';

/**
 * `submit(action, successMessage)` runs a sheet's action once. On success it
 * brings the contact into view and closes; otherwise the sheet stays as it is.
 */
export const useSheetSubmit = (sheet) => {
  const attempt = useAttempt();
  const filters = useFilters();
  return useMemo(
    () =>
      oneAtATime(async (action, successMessage) => {
        if (sheet.isClosing()) return;
        const { refused, contact } = await attempt(action, successMessage);
        if (refused) return;
        filters.reveal(contact.id);
        sheet.close();
      }),
    [sheet, attempt, filters],
  );
};
