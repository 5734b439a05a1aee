import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@app/app';
import { deviceServices } from '@shared/services/device/device-services';

registerRootComponent(() => createElement(App, { services: deviceServices }));
