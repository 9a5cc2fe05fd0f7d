import {act, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import App from '../../App';
import {createFakeServices} from '../../testing/fakeServices';

jest.useFakeTimers();

it('clears the space above the code when the keyboard opens, and keeps the focused input', async () => {
  render(<App services={createFakeServices()} />);
  const input = await screen.findByLabelText('Invite code');

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {screenY: 340, height: 300},
    }),
  );

  expect(screen.queryByText('Mendway')).toBeNull();
  expect(input).toBeOnTheScreen();
});
