import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { createDeviceServices } from './src/platform/deviceServices';
import { createGoogleAuthProvider } from './src/platform/googleAuth';

registerRootComponent(createApp({ ...createDeviceServices(), authProvider: createGoogleAuthProvider() }));
