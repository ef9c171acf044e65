import { AxiosError, type AxiosInstance } from 'axios';

/** While `isOnline` returns false, requests of `http` fail as they do without a network. */
export function rejectRequestsWhileOffline(http: AxiosInstance, isOnline: () => boolean): void {
  http.interceptors.request.use((config) => {
    if (!isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return config;
  });
}
