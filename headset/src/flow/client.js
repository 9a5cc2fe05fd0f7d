import {EXERCISES} from './exercises';
import {createOutbox} from './outbox';
import {createPlayer} from './player';
import {createStoredValue} from './storedValue';
import {ApiError} from '../../../mobile/src/api/errors';
import {createObservable} from '../../../mobile/src/storage/observable';

export const POLL_INTERVAL_MS = 2000;

/**
 * Holds the pairing and the current job's player, and synchronizes both with
 * the server. `delivery` of that job's result is pending, sent or refused.
 */
export const createClient = ({api, storage}) => {
  const outbox = createOutbox(storage);
  const storedPairing = createStoredValue(storage, 'pairing');
  const {getState, setState, subscribe} = createObservable({
    pairing: storedPairing.readValue(),
    isRevoked: false,
    isOffline: false,
    player: null,
    delivery: 'pending',
  });
  // Tabs share the outbox, and another tab's entry may be the checkpoint of a running job.
  const ownJobIds = new Set(outbox.listEntries().map(({jobId}) => jobId));
  let isWorn = false;

  const updateState = changes => setState({...getState(), ...changes});

  const openJob = job => {
    const player = createPlayer({
      job,
      onChange: () => updateState({}),
      onUpdate: update => outbox.saveUpdate(job.id, update),
      onClose: () => updateState({player: null}),
    });
    updateState({player, delivery: 'pending'});
  };

  /** Resolves to the job, or to null if the server will never accept `update`. */
  const updateJob = (token, jobId, update) =>
    api
      .updateJob(token, jobId, update)
      .catch(error => (error.isPermanent ? null : Promise.reject(error)));

  const sendUpdate = async (token, {jobId, update}) => {
    const job = await updateJob(token, jobId, update);
    outbox.removeUpdate(jobId);
    if (jobId === getState().player?.job.id) {
      updateState({delivery: job ? 'sent' : 'refused'});
    }
  };

  const sendHeartbeat = async (token, player) => {
    const job = await updateJob(token, player.job.id, {state: 'running'});
    const {isOpen, hasStarted} = player.getState();
    // A late result still completes a job that timed out.
    const canFinish =
      job?.state === 'running' ||
      (job?.failureCode === 'timeout' && hasStarted);
    if (isOpen && !canFinish) {
      outbox.removeUpdate(player.job.id);
      player.cancel();
    }
  };

  const openNextJob = async token => {
    const job = await api.fetchNextJob(token);
    if (!job) {
      return;
    }
    ownJobIds.add(job.id);
    if (job.exerciseId in EXERCISES) {
      openJob(job);
    } else {
      // This page was opened before the server gained that exercise.
      outbox.saveUpdate(job.id, {
        state: 'failed',
        failureCode: 'headset_error',
      });
    }
  };

  // Only one tab can have the immersive session, so no other tab runs a job while `isWorn`.
  const canSendUpdate = jobId => isWorn || ownJobIds.has(jobId);

  /** Returns the promise of the highest-priority request, or null if none is due. */
  const sendNextRequest = token => {
    const {player} = getState();
    const openJobId = player?.getState().isOpen ? player.job.id : null;
    const entry = outbox
      .listEntries()
      .find(({jobId}) => jobId !== openJobId && canSendUpdate(jobId));
    if (entry) {
      return sendUpdate(token, entry);
    }
    if (openJobId) {
      return sendHeartbeat(token, player);
    }
    // A headset that is not worn leaves its jobs queued, so the app can offer the tablet.
    return isWorn && !player ? openNextJob(token) : null;
  };

  const handleRevocation = () => {
    getState().player?.cancel();
    getState().player?.exit();
    outbox.removeAllUpdates();
    storedPairing.writeValue(null);
    updateState({pairing: null, isRevoked: true, isOffline: false});
  };

  const pollServer = async () => {
    try {
      const {pairing, isOffline} = getState();
      if (pairing) {
        await sendNextRequest(pairing.headsetToken);
      }
      if (isOffline) {
        updateState({isOffline: false});
      }
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      if (error.status === 401) {
        handleRevocation();
      } else {
        updateState({isOffline: true});
      }
    } finally {
      setTimeout(pollServer, POLL_INTERVAL_MS);
    }
  };

  return {
    getState,
    subscribe,
    startPolling: pollServer,
    pairHeadset: async pairingCode => {
      const pairing = await api.pairHeadset(pairingCode);
      storedPairing.writeValue(pairing);
      updateState({pairing, isRevoked: false});
    },
    setWorn: value => {
      isWorn = value;
      if (!isWorn) {
        getState().player?.pause();
      }
    },
  };
};
