import {useMutation} from '@tanstack/react-query';

import {updateClinic} from '../api/clinic';
import {useAccount, useApi} from '../context/DeviceContext';

export const useUpdateClinic = () => {
  const api = useApi();
  const {setClinic} = useAccount();
  return useMutation({
    mutationFn: async changes => setClinic(await updateClinic(api, changes)),
  });
};
