import { requiredContext } from '@/utils/requiredContext';

import type { Services } from './services';

export const [ServicesContext, useServices] = requiredContext<Services>('Services');
