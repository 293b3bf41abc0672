import * as v from 'valibot';
import { dateTimeSchema } from './fields.js';

export const entitlementSchema = v.object({
  plus: v.boolean(),
  trial: v.boolean(),
  expiresAt: v.nullable(dateTimeSchema),
  platform: v.nullable(v.picklist(['ios', 'android'])),
  hasUsedTrial: v.optional(v.boolean(), false),
});

export const FREE_ENTITLEMENT = {
  plus: false,
  trial: false,
  expiresAt: null,
  platform: null,
  hasUsedTrial: false,
};
