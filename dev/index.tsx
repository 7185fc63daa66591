import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/providers/AppRoot';

import { browserServices, connectToDatabase } from './standIns/browserServices';

declare global {
  /** For the browser tests and the benchmark, which seed and inspect the database. */
  var slugmark: { services: typeof browserServices; connectToDatabase: typeof connectToDatabase };
}

globalThis.slugmark = { services: browserServices, connectToDatabase };

registerRootComponent(() => <AppRoot services={browserServices} />);
