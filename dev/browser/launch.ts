export const CALLBACK_URL = `${location.origin}/callback`;

const address = new URL(location.href);

/** What the page's first address asked for. */
export const launch = {
  callback: address.href.startsWith(CALLBACK_URL) ? address.href : null,
  wantsFleet: address.searchParams.get('fleet') === 'demo',
  wantsGallery: address.searchParams.has('gallery'),
};

// Neither of these may reach a route.
address.searchParams.delete('fleet');
if (launch.wantsFleet) history.replaceState(null, '', address);
if (launch.callback && !window.opener) history.replaceState(null, '', '/');
