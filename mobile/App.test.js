import {render, screen, userEvent} from '@testing-library/react-native';

import App from './App';
import {createFakeServices} from './testing/fakeServices';

jest.useFakeTimers();

const submitCode = async code => {
  await userEvent.paste(await screen.findByLabelText('Invite code'), code);
  await userEvent.press(screen.getByRole('button', {name: 'Continue'}));
};

it('starts in the language of the system', async () => {
  const locale = {getLanguages: () => ['fr', 'de']};

  render(<App services={{...createFakeServices(), locale}} />);

  expect(
    await screen.findByRole('heading', {name: 'Code eingeben'}),
  ).toBeOnTheScreen();
});

it('explains an incomplete code', async () => {
  render(<App services={createFakeServices()} />);

  await submitCode('K7MR');

  expect(
    screen.getByText('The code has 8 letters and numbers.'),
  ).toBeOnTheScreen();
});

it('says how long a lockout lasts', async () => {
  const lockout = {code: 'locked_out', detail: 'Locked.', retryAfter: 840};
  render(
    <App
      services={createFakeServices({
        'POST /auth/invite/check': () => [429, lockout],
      })}
    />,
  );

  await submitCode('K7MR4WQ9');

  expect(
    await screen.findByText('Too many tries. Wait 14 minutes.'),
  ).toBeOnTheScreen();
});

it('offers a retry when storage cannot be read', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.storage, 'getItem')
    .mockRejectedValueOnce(new Error('I/O error'));
  render(<App services={services} />);

  await userEvent.press(await screen.findByRole('button', {name: 'Try again'}));

  expect(
    await screen.findByRole('heading', {name: 'Enter your code'}),
  ).toBeOnTheScreen();
});
