import { compact } from 'es-toolkit';
import type { Services } from '@/bootstrap/services';
import type { build } from './build';

/** The real services, told who is calling and whom to write to, as each of them asks. */
export function liveHosts({ version, contact, sourceUrl }: typeof build): Services['hosts'] {
  const about = compact([contact, sourceUrl && `+${sourceUrl}`]).join('; ');
  const identified = { 'User-Agent': about ? `Muster/${version} (${about})` : `Muster/${version}` };
  // Android's HTTP cache would keep private replies on disk. On iOS a config plugin turns it off.
  const unstored = { ...identified, 'Cache-Control': 'no-store' };

  return {
    esi: { url: 'https://esi.evetech.net', headers: unstored },
    sso: { url: 'https://login.eveonline.com', headers: unstored },
    killboard: { url: 'https://zkillboard.com', headers: unstored },
    images: { url: 'https://images.evetech.net', headers: identified },
  };
}
