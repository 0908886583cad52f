import { create } from 'zustand';

interface SnackbarMessage {
  text: string;
  kind: 'success' | 'error';
}

export const useSnackbarStore = create<{ message: SnackbarMessage | null }>(() => ({
  message: null,
}));

export function showSnackbar(text: string, kind: SnackbarMessage['kind'] = 'success'): void {
  useSnackbarStore.setState({ message: { text, kind } });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
