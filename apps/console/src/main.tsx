import './configureArktype';
import './theme/global.css';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { queryClient } from './api/queryClient';
import { routes } from './routes';
import { resolveCssVariables } from './theme/cssVariables';
import { theme } from './theme/theme';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root"');

const router = createBrowserRouter(routes, { basename: import.meta.env.BASE_URL });

createRoot(container).render(
  <StrictMode>
    <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} defaultColorScheme="auto">
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
        <Notifications limit={3} data-screen-only />
      </QueryClientProvider>
    </MantineProvider>
  </StrictMode>,
);
