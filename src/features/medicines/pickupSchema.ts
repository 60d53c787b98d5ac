import { z } from 'zod';

import { localDateTimeSchema } from '../../shared/time/schemas';
import { MAX_LOCATION_LENGTH } from '../events/eventSchema';
import { createRequiredTextSchema, positiveQuantitySchema } from '../localisation/fieldSchemas';
import { i18n } from '../localisation/i18n';

export const pickupInputSchema = z.object({
  pharmacy: createRequiredTextSchema(MAX_LOCATION_LENGTH, i18n.t('errors:field.pharmacy')),
  start: localDateTimeSchema,
  quantity: positiveQuantitySchema,
});

export type PickupInput = z.infer<typeof pickupInputSchema>;
