import type { ReactNode } from 'react';
import { App } from '@app/app';
import { deviceServices } from '@shared/services/device/device-services';
import { purchaseStandIn } from './stand-ins/purchase';

// A phone has every real service, but the stores sell nothing to a development build.
const services = { ...deviceServices, purchase: purchaseStandIn };

export function PhoneRoot(): ReactNode {
    return <App services={services} />;
}
