import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import App from './src/app/App';
import { billing } from './src/platform/ios/billing';
import { clock } from './src/platform/ios/clock';
import { device } from './src/platform/ios/device';
import { deleteTemporaryFiles, files } from './src/platform/ios/files';
import { generateId } from './src/platform/ios/generateId';
import { keyValueStore } from './src/platform/ios/keyValueStore';
import { network } from './src/platform/ios/network';
import { openSqlDriver } from './src/platform/ios/openSqlDriver';
import { priceFeed } from './src/platform/ios/priceFeed';
import { startCrashReporter } from './src/platform/ios/startCrashReporter';
import { syncStore } from './src/platform/ios/syncStore';
import { SqliteRepository } from './src/storage/SqliteRepository';

const crashReporter = startCrashReporter();

/** @type {import('./src/services/Dependencies').Dependencies} */
const dependencies = {
  openRepository: async () => SqliteRepository.open(await openSqlDriver()),
  generateId,
  billing,
  clock,
  crashReporter,
  device,
  files,
  keyValueStore,
  network,
  priceFeed,
  syncStore,
};

function Root() {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { dependencies }),
  );
}

AppRegistry.registerComponent(appName, () => Root);

deleteTemporaryFiles().catch(crashReporter.recordError);
