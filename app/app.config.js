/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Flashcard Vocabulary Maker',
  slug: 'flashcard-vocabulary-maker',
  version: '1.0.0',
  scheme: 'flashcards',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
};
