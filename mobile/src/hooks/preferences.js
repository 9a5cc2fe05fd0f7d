import {useMutation} from '@tanstack/react-query';

import {usePreferences} from '../context/DeviceContext';

export const useUpdatePreferences = () =>
  useMutation({mutationFn: usePreferences().updatePreferences});
