import type { KnipConfig } from 'knip';

const config: KnipConfig = {
  entry: [
    'dev/{index.ts,app.config.ts,metro.config.js}',
    'e2e/bench/playwright.config.ts',
  ],
  project: ['*.ts', '{src,dev,test,e2e,scripts}/**/*.{ts,tsx,js}'],
  ignore: ['src/services/api/schema.ts'],
  babel: true,
  ignoreBinaries: ['go', 'gofmt'],
  ignoreDependencies: [
    // expo-font imports it without declaring it.
    'expo-asset',
  ],
};

export default config;
