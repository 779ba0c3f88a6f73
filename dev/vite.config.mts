import { transformAsync } from '@babel/core';
import path from 'node:path';
import { defineConfig, type Plugin, type ProxyOptions } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const WORKLETS_PLUGIN = 'react-native-worklets/plugin';

/** Dependency pre-bundling skips Babel, which libraries that define worklets depend on. */
const dependencyWorklets: Plugin = {
  name: 'dependency-worklets',
  transform: {
    filter: {
      id: /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller|zoom-toolkit)|@gorhom)\/.*\.js$/,
      code: /worklet|useAnimated|useDerivedValue/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [[WORKLETS_PLUGIN, { omitNativeOnlyData: true }]],
      });
      return result?.code;
    },
  },
};

const apiProxy: ProxyOptions = {
  target: process.env.SERVER_URL ?? 'http://127.0.0.1:3000',
  ws: true,
  rewrite: (requestPath) => requestPath.replace(/^\/api/, ''),
  configure(proxy) {
    // A browser cannot set WebSocket headers, so fakes/socket.ts sends the token as a subprotocol.
    proxy.on('proxyReqWs', (proxyRequest, request) => {
      const [protocol, accessToken] = request.headers['sec-websocket-protocol']?.split(/,\s*/) ?? [];
      if (protocol !== 'bearer') return;
      proxyRequest.setHeader('Authorization', `Bearer ${accessToken}`);
      proxyRequest.setHeader('Sec-WebSocket-Protocol', protocol);
    });
  },
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  plugins: [
    rnw({
      // Extends the plugin's default to the bottom sheet, whose worklets need Babel too.
      exclude: /\/node_modules\/(?!react-native|@react-native|@gorhom)/,
      babel: { plugins: [[WORKLETS_PLUGIN, { omitNativeOnlyData: true }]] },
    }),
  ],
  optimizeDeps: { rolldownOptions: { plugins: [dependencyWorklets] } },
  build: {
    rolldownOptions: {
      input: ['index.html', 'simulator.html'].map((page) => path.join(import.meta.dirname, page)),
    },
  },
  server: {
    host: '127.0.0.1',
    fs: { allow: [path.dirname(import.meta.dirname)] },
    proxy: { '/api/': apiProxy },
  },
});
