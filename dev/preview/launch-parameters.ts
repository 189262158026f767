import { LAUNCH_OPTION_NAMES } from './launch-options';

/** Removes the launch options from the address, so that a reload keeps the data. */
function takeLaunchParameters(): URLSearchParams {
  const parameters = new URLSearchParams(location.search);
  const url = new URL(location.href);
  for (const name of LAUNCH_OPTION_NAMES) url.searchParams.delete(name);
  history.replaceState(null, '', url);
  return parameters;
}

export const launchParameters = takeLaunchParameters();
