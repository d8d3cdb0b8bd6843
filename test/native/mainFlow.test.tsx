import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'burnt';
import { pressButton, renderApp } from './support/renderApp';

async function lookUpWord() {
  await pressButton('Look up a word');
  fireEvent.changeText(await screen.findByLabelText('Word or expression'), 'ephemeral');
  await pressButton('Look up');
  await screen.findByText('lasting only a short time');
}

test('a word is looked up, saved and studied until it graduates', async () => {
  await renderApp();
  await lookUpWord();
  await pressButton('Add to wordbook');
  await screen.findByText('Added to My words');
  await pressButton('Home', 'tab');
  await pressButton('Study all due');

  await pressButton('Show answer');
  await pressButton('Good 10 min');
  await pressButton('Show answer');
  await pressButton('Good 1 day');

  expect(await screen.findByText('Well done!')).toBeOnTheScreen();
});

test('a cancelled sign-in leaves the learner a guest without an error', async () => {
  const requestIdToken = jest.fn(async () => null);
  await renderApp({ authProvider: { isConfigured: true, requestIdToken } });
  await pressButton('Settings', 'tab');

  await pressButton('Sign in with Google');

  await waitFor(() => expect(requestIdToken).toHaveBeenCalled());
  expect(
    await screen.findByRole('button', { name: 'Sign in with Google', disabled: false }),
  ).toBeOnTheScreen();
  expect(toast).not.toHaveBeenCalled();
});
