import { createHttpBackend } from '../httpBackend';
import { UNREACHABLE_BACKEND } from '../standIns/network';

const apiUrl: string | undefined = import.meta.env.VITE_API_URL;

/** The server named by `VITE_API_URL`. Without that variable the preview runs offline. */
export const backend = apiUrl ? createHttpBackend(apiUrl) : UNREACHABLE_BACKEND;
