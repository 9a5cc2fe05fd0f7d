import {useState} from 'react';

import ConfirmDialog from './ConfirmDialog';
import TextField from './fields/TextField';

const MAX_NOTE_LENGTH = 500;

/** A ConfirmDialog with an optional note, which `onConfirm` receives. */
const NoteDialog = ({noteLabel, onConfirm, ...dialogProps}) => {
  const [note, setNote] = useState('');
  return (
    <ConfirmDialog
      {...dialogProps}
      isDismissable={note === ''}
      onConfirm={() => onConfirm(note)}>
      <TextField
        label={noteLabel}
        value={note}
        onChange={setNote}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </ConfirmDialog>
  );
};

export default NoteDialog;
