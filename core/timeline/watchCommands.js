import * as v from 'valibot';
import { timestampSchema } from '../schemas/fields.js';
import { sortEvents } from '../session/eventOrder.js';

export const watchCommandSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  type: v.picklist(['reapply', 'pause', 'confirm']),
  timestamp: timestampSchema,
  ownerId: v.string(),
});

const watchMessageSchema = v.pipe(v.string(), v.parseJson(), v.object({ commands: v.array(v.unknown()) }));

/** Returns the valid commands in the JSON text of a message from the watch, oldest first. */
export function parseWatchCommands(json) {
  const message = v.safeParse(watchMessageSchema, json);
  const commands = (message.success ? message.output.commands : [])
    .map((command) => v.safeParse(watchCommandSchema, command))
    .filter(({ success }) => success)
    .map(({ output }) => ({ ...output, source: 'watch' }));
  return sortEvents(commands);
}
