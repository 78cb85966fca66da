import { useShallow } from 'zustand/react/shallow';
import { useAppState } from '../providers/AppProvider';
import { describeStatus } from '../rules/wording';

export const useStatus = (contact) =>
  useAppState(useShallow((state) => describeStatus(contact, state)));
