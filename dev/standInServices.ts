import type { Services } from '@/bootstrap/services';

export const STAND_IN_PORT = 8090;

/** The stand-in runs beside the bundler, unless it is said to be elsewhere. */
export function standInUrlOn(hostname: string): string {
  const port = process.env.EXPO_PUBLIC_STAND_IN_PORT ?? STAND_IN_PORT;
  return process.env.EXPO_PUBLIC_STAND_IN_URL ?? `http://${hostname}:${port}`;
}

type Hosts = Services['hosts'];

/** Points every host at the stand-in, keeping the headers given. */
export function standInServices(
  url: string,
  sent: { [Name in keyof Hosts]?: { headers?: Record<string, string> } }
) {
  return {
    clientId: 'muster-dev',
    hosts: {
      esi: { ...sent.esi, url: `${url}/esi` },
      sso: { ...sent.sso, url: `${url}/sso` },
      killboard: { ...sent.killboard, url: `${url}/zkill` },
      images: { ...sent.images, url: `${url}/images` },
    },
  } satisfies Partial<Services>;
}
