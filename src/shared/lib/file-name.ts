import { APP_NAME } from '../app-identity';
import type { DateRange } from '../dates/calendar';
import type { FileFormat } from '../services/types';

/** Contains no user text, because file names appear in share sheets, print queues and notifications. */
export function buildFileName({ start, end }: DateRange, format: FileFormat, suffix: string = ''): string {
    return `${APP_NAME}_${start}_${end}${suffix}.${format}`;
}
