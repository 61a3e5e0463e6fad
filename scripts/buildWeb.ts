import { DEV_PROJECT, spawnExpo, succeeded, WEB_BUILD } from '~/dev/node/expo';

void succeeded(spawnExpo(['export', '-p', 'web', '--output-dir', WEB_BUILD], { cwd: DEV_PROJECT }));
