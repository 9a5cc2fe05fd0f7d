import {useQuery} from '@tanstack/react-query';

import * as therapistsApi from '../api/therapists';
import {useApi} from '../context/DeviceContext';

/** `data` is every therapist of the clinic: active ones first, then by name. */
export const useTherapists = () => {
  const api = useApi();
  return useQuery({
    queryKey: ['therapists'],
    queryFn: () => therapistsApi.listTherapists(api),
  });
};
