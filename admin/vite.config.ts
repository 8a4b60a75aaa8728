import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  // `npm run dev` talks to the server that `npm start` runs. Host and Origin stay alike, so the call is same-site.
  server: { proxy: { '/back-office': { target: `http://127.0.0.1:${process.env.PORT ?? 4000}`, changeOrigin: false } } },
  build: { chunkSizeWarningLimit: 1000, reportCompressedSize: false },
})
