import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { deviceServices } from '@/features/core/deviceServices';
import { AppRoot } from '@/providers/AppRoot';

registerRootComponent(() => <AppRoot services={deviceServices} />);
