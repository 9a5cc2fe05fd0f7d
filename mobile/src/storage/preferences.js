import {createObservable} from './observable';
import {openDeviceStore} from './stores';

const DEFAULT_PREFERENCES = {
  textScale: 1,
  colorScheme: 'system',
  isPinRequired: true,
  isReminderEnabled: true,
  reminderTime: '10:00',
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

  return {getState, subscribe, updatePreferences};
};
