import { registerRootComponent } from 'expo';

import { App } from './App';
import { createNativeServices } from './src/platform/native/createNativeServices';

const services = createNativeServices(process.env.EXPO_PUBLIC_CONTENT_URL);

registerRootComponent(() => <App services={services} />);
