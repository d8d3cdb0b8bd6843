import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '../app/src/createApp';
import { createDeviceServices } from '../app/src/platform/deviceServices';
import { testUserAuthProvider } from './appStandIns/testUserAuthProvider';

registerRootComponent(createApp({ ...createDeviceServices(), authProvider: testUserAuthProvider }));
