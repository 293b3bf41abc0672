import { createTextSchema } from './fields.js';

export const cityQuerySchema = createTextSchema(100, 'Enter a city.');
