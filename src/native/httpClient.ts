import axios, { type AxiosInstance } from 'axios';

export function createHttpClient(apiUrl: string | undefined): AxiosInstance {
  if (!apiUrl) {
    throw new Error('API_URL is not set. Copy .env.example to .env and rebuild the app.');
  }
  return axios.create({ baseURL: apiUrl });
}
