import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const apiPort = process.env.PORT ?? '3000';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  build: {
    rolldownOptions: {
      output: {
        // These chunks stay cached across releases that change only the console's own code.
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules[\\/](react|react-dom|react-router)[\\/]/ },
            { name: 'libraries', test: /node_modules[\\/](@mantine|@hello-pangea|luxon)[\\/]/ },
          ],
        },
      },
    },
  },
  server: { port: 5173, strictPort: true, proxy: { '/staff': { target: `http://127.0.0.1:${apiPort}` } } },
});
