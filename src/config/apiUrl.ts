const DEV_API_PORT = 8000;

interface ApiUrlSources {
  /** The value of VANWARD_API_URL at build time. */
  configuredUrl: string | undefined;
  /** Where the JavaScript bundle was loaded from: Metro in development, otherwise a file. */
  bundleUrl: string;
}

/** Returns the configured address, or else the dev API on the machine that runs Metro. */
export const resolveApiUrl = ({ configuredUrl, bundleUrl }: ApiUrlSources) => {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const metroHost = bundleUrl.match(/^https?:\/\/([^:/]+)/)?.[1];
  if (!metroHost) {
    throw new Error(
      `VANWARD_API_URL is not set, and bundleUrl=${bundleUrl} is not served by Metro`,
    );
  }
  return `http://${metroHost}:${DEV_API_PORT}`;
};
