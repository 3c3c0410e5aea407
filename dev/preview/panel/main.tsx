import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import '@fontsource/noto-sans-devanagari/400.css';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { colors, tones } from '../../../src/theme';
import './controls.css';
import './layout.css';
import { PreviewPage } from './PreviewPage';

const { style } = document.documentElement;
for (const [name, color] of Object.entries(colors)) {
  style.setProperty(`--${name}`, color);
}
for (const [name, { color, tint }] of Object.entries(tones)) {
  style.setProperty(`--${name}`, color);
  style.setProperty(`--${name}Tint`, tint);
}

// The fakes are on loopback, so the panel works while the browser is offline.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    <PreviewPage />
  </QueryClientProvider>
);
