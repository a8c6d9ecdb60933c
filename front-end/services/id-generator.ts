import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '@/types/services';

export const idGenerator: IdGenerator = { generateUuid: () => randomUUID() };
