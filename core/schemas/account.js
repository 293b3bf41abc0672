import * as v from 'valibot';

/** The signed-in account as stored on the device. `token` is null after a 401. */
export const storedAccountSchema = v.object({
  userId: v.string(),
  email: v.nullable(v.string()),
  token: v.nullable(v.string()),
});
