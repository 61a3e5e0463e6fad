import type { Services } from '@/bootstrap/services';
import { backgroundRunner } from './backgroundRunner';
import { build } from './build';
import { files } from './files';
import { liveHosts } from './hosts';
import { notifier } from './notifier';
import { portableServices } from './portableServices';
import { secrets } from './secrets';
import { createSignInBrowser } from './signInBrowser';
import { SIGN_IN_CALLBACK } from './signInCallback';

export const phoneServices: Services = {
  ...portableServices,
  clientId: build.clientId ?? null,
  hosts: liveHosts(build),
  secrets,
  signInBrowser: createSignInBrowser(SIGN_IN_CALLBACK),
  notifier,
  backgroundRunner,
  files,
};
