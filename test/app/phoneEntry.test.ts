import '../platform/mockNativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }, { timeout: 30_000 }));
}

test('index.js boots on the iOS adapters through first launch and a saved asset', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [appName, getRoot] = registerComponent.mock.calls[0];
  render(createElement(getRoot()));
  // The native provider reports the safe area once it is laid out.
  fireEvent(screen.root, 'insetsChange', {
    nativeEvent: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, bottom: 34, left: 0, right: 0 },
    },
  });

  await pressButton('Start');
  await pressButton('Add your first asset');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Bitcoin');
  await pressButton('Save asset');

  expect(appName).toBe('Evenpace');
  expect(
    await screen.findByRole('heading', { name: 'Bitcoin' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});
