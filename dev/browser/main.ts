import { registerRootComponent } from 'expo';
import { start } from '@/bootstrap/start';
import { palette } from '@/design/tokens';
import { becomeOnlyTab } from './onlyTab';
import { browserServices } from './services';
import { handOverCallback } from './signInBrowser';

async function mountApp() {
  await becomeOnlyTab();
  start(browserServices);
}

function mountGallery() {
  const { Gallery } = require.context(
    '..',
    true,
    /gallery\/Gallery\.tsx$/
  )('./gallery/Gallery.tsx');
  registerRootComponent(Gallery);
}

Object.assign(document.documentElement.style, { background: palette.sky, colorScheme: 'dark' });

if (new URLSearchParams(location.search).has('gallery')) mountGallery();
else if (!handOverCallback()) void mountApp();
