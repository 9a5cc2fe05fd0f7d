import {useMutation} from '@tanstack/react-query';

import {
  requestPasswordCode,
  setPassword,
  signInWithPassword,
} from '../api/auth';
import {useAccount} from '../context/DeviceContext';

export const usePasswordSignIn = () => {
  const {publicApi, signIn} = useAccount();
  return useMutation({
    mutationFn: async fields =>
      signIn(await signInWithPassword(publicApi, fields)),
  });
};

export const useRequestPasswordCode = () => {
  const {publicApi} = useAccount();
  return useMutation({
    mutationFn: fields => requestPasswordCode(publicApi, fields),
  });
};

export const useSetPassword = () => {
  const {publicApi, signIn} = useAccount();
  return useMutation({
    mutationFn: async fields => signIn(await setPassword(publicApi, fields)),
  });
};

export const useCheckInvite = () =>
  useMutation({mutationFn: useAccount().checkInvite});

export const useRedeemInvite = () =>
  useMutation({mutationFn: useAccount().redeemInvite});

export const useSubmitPin = () =>
  useMutation({mutationFn: useAccount().submitPin});

export const useSignOut = () => useMutation({mutationFn: useAccount().signOut});
