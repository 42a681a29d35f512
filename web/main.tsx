import './styles/index.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { client } from '../src/api/generated/client.gen';
import { PublicPage } from './pages/PublicPage';
import { createColorStylesheet } from './styles/colors';

// Shorter than the poll interval, so that a stalled request fails before the next one is due.
const REQUEST_TIMEOUT_MS = 12_000;

const container = document.getElementById('root');
const slug = container?.dataset.slug;
if (!container || !slug) throw new Error('The document has no #root element with a data-slug attribute');

document.adoptedStyleSheets = [createColorStylesheet()];
client.setConfig({ baseURL: location.origin, timeout: REQUEST_TIMEOUT_MS });

const queryClient = new QueryClient({
  // The next poll is the retry. networkMode 'always' makes a request fail while offline, instead of waiting.
  defaultOptions: { queries: { retry: false, networkMode: 'always', refetchOnReconnect: true } },
});

createRoot(container).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <PublicPage slug={slug} />
    </QueryClientProvider>
  </StrictMode>,
);
