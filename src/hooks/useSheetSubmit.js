import { useFilters } from '../providers/FilterProvider';
import { useAttempt } from './useAttempt';
import { useSingleFlight } from './useSingleFlight';

/**
 * `submit(action, successMessage)` runs a sheet's action once. On success it
 * brings the contact into view and closes; otherwise the sheet stays as it is.
 */
export const useSheetSubmit = (sheet) => {
  const attempt = useAttempt();
  const filters = useFilters();
  const [run] = useSingleFlight();
  return (action, successMessage) =>
    run(async () => {
      if (sheet.isClosing()) return;
      const { refused, contactId } = await attempt(action, successMessage);
      if (refused) return;
      filters.reveal(contactId);
      sheet.close();
    });
};
