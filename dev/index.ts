import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import { createDeviceServices } from '@/services/device';
import { addBrowserFakes } from './browserServices';
import { DemoAccounts } from './DemoAccounts';
import { fakePush } from './fakes/push';

const phoneServices = { ...createDeviceServices(), push: fakePush };
const services =
  Platform.OS === 'web' ? addBrowserFakes(phoneServices) : phoneServices;

registerRootComponent(() =>
  createElement(App, {
    services,
    signInAccessory: createElement(DemoAccounts),
  }),
);
