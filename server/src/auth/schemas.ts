import { z } from 'zod';

export const credentialsSchema = z
  .object({ token: z.string(), userId: z.uuid() })
  .meta({ id: 'Credentials' });
