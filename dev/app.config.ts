import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Turnout',
  slug: 'turnout-dev',
  scheme: 'turnout',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  extra: { apiUrl: process.env.API_URL },
};

export default config;
