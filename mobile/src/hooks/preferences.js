import {useMutation} from '@tanstack/react-query';

import {useAccount, usePreferences} from '../context/DeviceContext';

export const useUpdatePreferences = () =>
  useMutation({mutationFn: usePreferences().updatePreferences});

/** The language belongs to the account, because mail and reasons follow it. */
export const useSetLanguage = () =>
  useMutation({mutationFn: useAccount().setLanguage});
