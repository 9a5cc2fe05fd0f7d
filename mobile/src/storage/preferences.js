import {createObservable} from './observable';
import {openDeviceStore} from './stores';

// These belong to the device's registered patient, and the next one must not inherit them.
const DEFAULT_PATIENT_PREFERENCES = {
  isPinRequired: true,
  isReminderEnabled: true,
  reminderTime: '10:00',
};
const DEFAULT_PREFERENCES = {
  textScale: 1,
  colorScheme: 'system',
  ...DEFAULT_PATIENT_PREFERENCES,
};

export const loadPreferences = async storage => {
  const store = openDeviceStore(storage);
  const {getState, setState, subscribe} = createObservable({
    ...DEFAULT_PREFERENCES,
    ...(await store.readValue('preferences')),
  });

  const updatePreferences = changes => {
    setState({...getState(), ...changes});
    return store.writeValue('preferences', getState());
  };

  // Without stored preferences nothing is written, so a full disk cannot block a first sign-in.
  const resetPatientPreferences = async () => {
    if (await store.readValue('preferences')) {
      await updatePreferences(DEFAULT_PATIENT_PREFERENCES);
    }
  };

  return {getState, subscribe, updatePreferences, resetPatientPreferences};
};
