import {getDraftNames} from './draftNames';
import {getStoredQueryName} from './queryCache';
import {getKeyPatientId, getPatientKey, queryKeys} from './queryKeys';
import {flattenPages} from '../api/paging';

const listRows = ({state}) =>
  state.data.pages ? flattenPages(state.data) : [];

/** Returns the ids of the patients whose data the stored `query` holds. */
const listQueryPatientIds = query => {
  switch (query.queryKey[0]) {
    case queryKeys.patientLists[0]:
      return listRows(query).map(patient => patient.id);
    case queryKeys.headsets[0]:
      return listRows(query).map(headset => headset.lentToId);
    default:
      return [getKeyPatientId(query.queryKey)];
  }
};

/** Removes deleted patients from a therapist's device. */
export const createPatientEraser = ({
  queryClient,
  cacheStore,
  checkpointStore,
  draftStore,
  queue,
  sharing,
}) => {
  const removeStoredQueries = async patientId => {
    const queries = await cacheStore.listValues();
    await cacheStore.removeValues(
      queries
        .filter(query => listQueryPatientIds(query).includes(patientId))
        .map(getStoredQueryName),
    );
  };

  const removeUnsentRecords = async patientId => {
    const checkpoints = await checkpointStore.listValues();
    await checkpointStore.removeValues(
      checkpoints
        .filter(checkpoint => checkpoint.patientId === patientId)
        .map(checkpoint => checkpoint.id),
    );
    await draftStore.removeValues(Object.values(getDraftNames(patientId)));
    await queue.removePatientEntries(patientId);
  };

  const erasePatient = async patientId => {
    const patientFilter = {queryKey: getPatientKey(patientId)};
    const listFilter = {queryKey: queryKeys.patientLists};
    // A pending response would store the patient again.
    await queryClient.cancelQueries(patientFilter);
    await queryClient.cancelQueries(listFilter);

    // Storage comes first, because a query without data restores itself from it.
    await removeStoredQueries(patientId);
    await removeUnsentRecords(patientId);
    await sharing.removeSharedFiles();

    queryClient.removeQueries({...listFilter, type: 'inactive'});
    queryClient.removeQueries({
      ...patientFilter,
      predicate: ({queryKey}) =>
        queryKey.length > patientFilter.queryKey.length,
    });
    await Promise.all([
      queryClient.resetQueries(patientFilter),
      queryClient.resetQueries({queryKey: queryKeys.headsets}),
      queryClient.invalidateQueries(listFilter),
    ]);
  };

  const readStoredPatientIds = async () => {
    await queue.loadEntries();
    const unsentRecords = [
      ...(await checkpointStore.listValues()),
      ...(await draftStore.listValues()),
      ...queue.getState().map(entry => entry.body),
    ];
    return new Set([
      ...(await cacheStore.listValues()).flatMap(listQueryPatientIds),
      ...unsentRecords.map(record => record.patientId),
    ]);
  };

  /** Erases each stored patient whom `listExistingIds()` omits, and resolves to their count. */
  const eraseDeletedPatients = async listExistingIds => {
    // The device is read before the server, so a patient who is added meanwhile is kept.
    const storedIds = await readStoredPatientIds();
    const existingIds = new Set(await listExistingIds());
    const deletedIds = [...storedIds].filter(id => id && !existingIds.has(id));
    for (const patientId of deletedIds) {
      await erasePatient(patientId);
    }
    return deletedIds.length;
  };

  return {erasePatient, eraseDeletedPatients};
};
