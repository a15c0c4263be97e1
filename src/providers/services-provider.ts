import type { Services } from '@/services/services';

import { createRequiredContext } from './create-required-context';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('Services');
