import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/providers/AppRoot';

import { browserServices, connectToDatabase } from './standIns/browserServices';

// For browser tests and the benchmark, which seed and inspect the database.
Object.assign(globalThis, { slugmark: { services: browserServices, connectToDatabase } });

registerRootComponent(() => <AppRoot services={browserServices} />);
