import { create } from 'zustand';

interface ToastMessage {
  message: string;
  tone: 'success' | 'danger';
}

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({
  toast: null,
}));

export function showToast(
  message: string,
  tone: ToastMessage['tone'] = 'success'
) {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
