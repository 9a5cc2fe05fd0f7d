import moment from 'moment';

const VALUE_FORMATS = {date: 'YYYY-MM-DD', time: 'HH:mm'};

/** The props of react-native-modal-datetime-picker, on the browser's own input. */
const DateTimePicker = ({isVisible, mode, date, onConfirm, onCancel}) => {
  const submitForm = formData =>
    onConfirm(moment(formData.get('value'), VALUE_FORMATS[mode]).toDate());

  return (
    isVisible && (
      <dialog ref={dialog => dialog?.showModal()} onClose={onCancel}>
        <form action={submitForm}>
          <input
            name="value"
            type={mode}
            aria-label={`Pick a ${mode}`}
            defaultValue={moment(date).format(VALUE_FORMATS[mode])}
            required
          />{' '}
          <button>OK</button>
        </form>
      </dialog>
    )
  );
};

export default DateTimePicker;
