import { z } from 'zod';

export const accountSchema = z.object({ uid: z.string().min(1), email: z.string() });

export type Account = z.infer<typeof accountSchema>;
