import { createRequiredContext } from '../lib/required-context';
import type { DeviceServices } from './types';

export const [ServicesContext, useServices] = createRequiredContext<DeviceServices>('ServicesContext');
