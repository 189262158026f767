import { LAUNCH_OPTION_NAMES } from './launch-options';

/** Returns the page's URL and removes its launch options, so that a reload keeps the data. */
function takeLaunchUrl(): URL {
  const originalUrl = new URL(location.href);
  const strippedUrl = new URL(originalUrl);
  for (const name of LAUNCH_OPTION_NAMES) strippedUrl.searchParams.delete(name);
  history.replaceState(null, '', strippedUrl);
  return originalUrl;
}

export const launchUrl = takeLaunchUrl();
