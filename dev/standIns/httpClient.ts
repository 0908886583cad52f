import axios, { AxiosError, type AxiosInstance } from 'axios';
import type { NetworkMonitor } from '../../src/types/device';

/** Returns a client for the real server whose requests fail while `network` is offline. */
export function createSwitchableHttpClient(
  baseURL: string,
  network: NetworkMonitor,
): AxiosInstance {
  const httpClient = axios.create({ baseURL, proxy: false });
  httpClient.interceptors.request.use(config => {
    if (!network.isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
  return httpClient;
}
