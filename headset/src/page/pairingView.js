import {createAlert, createElement, createIcon} from './elements';

const CODE_LENGTH = 6;

/** The keypad for the pairing code. */
export const createPairingView = ({t, isRevoked, onSubmit}) => {
  const cells = Array.from({length: CODE_LENGTH}, () => createElement('span'));
  const alert = createAlert(isRevoked ? t('pairing.revoked') : '');
  let code = '';

  const setCode = nextCode => {
    code = nextCode.slice(0, CODE_LENGTH);
    cells.forEach((cell, index) => {
      cell.textContent = code[index] ?? '';
      cell.classList.toggle('current', index === code.length);
    });
    submitKey.disabled = code.length < CODE_LENGTH;
  };

  const submitCode = async () => {
    alert.textContent = '';
    keypad.disabled = true;
    try {
      await onSubmit(code);
    } catch (error) {
      alert.textContent = t([`errors.${error.code}`, 'errors.unknown'], {
        count: Math.ceil((error.retryAfter ?? 0) / 60),
      });
    }
    keypad.disabled = false;
  };

  const createDigitKey = digit =>
    createElement('button', {onclick: () => setCode(code + digit)}, digit);
  const deleteKey = createElement(
    'button',
    {ariaLabel: t('pairing.delete'), onclick: () => setCode(code.slice(0, -1))},
    createIcon('backspace'),
  );
  const submitKey = createElement(
    'button',
    {className: 'primary', onclick: submitCode},
    t('pairing.submit'),
  );
  const keypad = createElement(
    'fieldset',
    {className: 'keypad', ariaLabel: t('pairing.title')},
    ...[...'123456789'].map(createDigitKey),
    deleteKey,
    createDigitKey('0'),
    submitKey,
  );
  setCode('');

  return [
    createElement('h1', {}, t('pairing.title')),
    createElement('output', {className: 'code'}, ...cells),
    alert,
    keypad,
  ];
};
