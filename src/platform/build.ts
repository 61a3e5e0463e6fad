import Constants from 'expo-constants';
import { z } from 'zod';

const setting = z.string().optional();

const { version, extra } = z
  .object({
    version: z.string(),
    extra: z.object({ clientId: setting, contact: setting, sourceUrl: setting }).optional(),
  })
  .parse(Constants.expoConfig);

/** What `app.config.ts` put into this build. */
export const build = { version, ...extra };
