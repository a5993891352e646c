import type { ConfigContext } from 'expo/config';

// Only the web build is served under /app. On a phone, a base address would be added to every asset's path.
export default ({ config }: ConfigContext): ConfigContext['config'] => ({
  ...config,
  experiments: { baseUrl: process.env.WEB_BASE_URL },
});
