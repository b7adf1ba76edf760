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
            { name: 'mantine', test: /node_modules[\\/]@mantine[\\/]/ },
            { name: 'dragAndDrop', test: /node_modules[\\/]@hello-pangea[\\/]/ },
          ],
        },
      },
    },
  },
  server: { port: 5173, strictPort: true, proxy: { '/staff': { target: `http://127.0.0.1:${apiPort}` } } },
});
