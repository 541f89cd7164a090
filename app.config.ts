import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Book Style Journal',
  slug: 'book-style-journal',
  scheme: 'bookstylejournal',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { output: 'single' },
  plugins: ['expo-router'],
};

export default config;
