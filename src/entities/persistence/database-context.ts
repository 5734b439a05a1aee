import { createRequiredContext } from '@shared/lib/required-context';
import type { Database } from './open-database';

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('DatabaseContext');
