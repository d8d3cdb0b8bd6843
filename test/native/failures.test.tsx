import { screen, waitFor } from '@testing-library/react-native';
import { openNodeDatabase } from '../../dev/nodeSqlite';
import { launchApp, pressButton, renderApp } from './support/renderApp';

const mockError = new Error('Injected failure');

jest.mock('../../app/src/features/tags/TagsScreen', () => ({
  TagsScreen() {
    throw mockError;
  },
}));

/** React logs each error that a boundary catches. */
function silenceReactErrors() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
}

afterEach(() => console.error.mockRestore?.());

test('a crashed screen in the stack leads back to Home', async () => {
  await renderApp();
  await pressButton('Settings', 'tab');
  silenceReactErrors();
  await pressButton(/^Tags/);

  await pressButton('Go to Home');

  expect(await screen.findByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('a crash of the root layout offers a restart', async () => {
  silenceReactErrors();
  await launchApp({ databases: undefined });
  expect(await screen.findByRole('button', { name: 'Restart the app' })).toBeOnTheScreen();
});

test('a database that fails to open is reported and not deleted', async () => {
  const reportError = jest.fn();
  const databases = { openDatabase: () => Promise.reject(mockError), deleteDatabase: jest.fn() };

  await launchApp({ databases, reportError });

  await screen.findByText('Your words could not be opened');
  expect(reportError).toHaveBeenCalledWith(mockError);
  expect(databases.deleteDatabase).not.toHaveBeenCalled();
});

test('an unexpected failure of a write is reported', async () => {
  const reportError = jest.fn();
  const database = openNodeDatabase();
  await launchApp({ databases: { openDatabase: async () => database }, reportError });
  await screen.findByRole('button', { name: 'Start learning' });
  await database.execute('PRAGMA query_only = ON');

  await pressButton('Start learning');

  await waitFor(() => expect(String(reportError.mock.lastCall)).toContain('readonly database'));
});
