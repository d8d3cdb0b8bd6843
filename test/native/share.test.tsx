import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderApp } from './support/renderApp';

async function shareText(text) {
  await renderApp({ takeSharedText: jest.fn().mockReturnValueOnce(text).mockReturnValue('') });
  await screen.findByText('Create your first wordbook');
  act(() => router.navigate('/expo-sharing'));
}

test('a word shared by another app is looked up', async () => {
  await shareText('ephemeral');

  expect(await screen.findByText('lasting only a short time')).toBeOnTheScreen();
});

test('a long text shared by another app fills the text start unchanged', async () => {
  const text = 'The glacier lost 10% of its ice (a%20b & c+d?).\n'.repeat(10).trim();
  await shareText(text);

  expect((await screen.findByLabelText('Text')).props.value).toBe(text);
});
