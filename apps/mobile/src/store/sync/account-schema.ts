import * as v from 'valibot';

export const accountSchema = v.object({});
