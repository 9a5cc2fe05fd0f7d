/**
 * While a therapist's device is with a patient, a stored supervision locks the
 * app to that patient, across restarts, until the therapist enters their PIN.
 */
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {hasPin, removePin, storePin, verifyPin} from '../account/pin';
import {useAccount} from '../context/DeviceContext';
import {useServices} from '../context/ServicesContext';
import {openAccountStore, openSecretStore} from '../storage/stores';

const SUPERVISION_KEY = ['supervision'];
const SUPERVISION_NAME = 'current';
const PROFILE_FIELDS = [
  'id',
  'displayName',
  'language',
  'affectedSide',
  'neglectSide',
  'aphasiaSupport',
];

const useSupervisionStores = () => {
  const {storage, secureStorage} = useServices();
  const userId = useAccount().user.id;
  return {
    userId,
    store: openAccountStore(storage, userId, 'supervision'),
    secretStore: openSecretStore(secureStorage),
  };
};

/** `data` is {supervision, isPinSet}, where `supervision` is {profile, planItems} or undefined. */
export const useSupervisionQuery = () => {
  const {userId, store, secretStore} = useSupervisionStores();
  return useQuery({
    queryKey: SUPERVISION_KEY,
    queryFn: async () => ({
      supervision: await store.readValue(SUPERVISION_NAME),
      isPinSet: await hasPin(secretStore, userId),
    }),
    persister: undefined,
    staleTime: Infinity,
  });
};

const useSupervisionMutation = mutationFn => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({queryKey: SUPERVISION_KEY}),
  });
};

/** The first supervision on a device passes the therapist's `newPin`. */
export const useStartSupervision = () => {
  const {userId, store, secretStore} = useSupervisionStores();
  return useSupervisionMutation(async ({patient, planItems, newPin}) => {
    if (newPin) {
      await storePin(secretStore, userId, newPin);
    }
    const profile = Object.fromEntries(
      PROFILE_FIELDS.map(field => [field, patient[field]]),
    );
    await store.writeValue(SUPERVISION_NAME, {profile, planItems});
  });
};

export const useEndSupervision = () => {
  const {userId, store, secretStore} = useSupervisionStores();
  return useSupervisionMutation(async pin => {
    await verifyPin(secretStore, userId, pin);
    await store.removeAllValues();
  });
};

/** For a forgotten PIN. Sign-out ends the supervision, and the password guards the app. */
export const useSignOutOfSupervision = () => {
  const {userId, secretStore} = useSupervisionStores();
  const {signOut} = useAccount();
  return useMutation({
    mutationFn: async () => {
      await signOut();
      await removePin(secretStore, userId);
    },
  });
};
