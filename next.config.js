process.env.NEXT_TELEMETRY_DISABLED = '1';

module.exports = {
  output: 'export',
  reactStrictMode: true,
  devIndicators: false,
  // Left on, these write a file into the project and ask the network for advisories.
  agentRules: false,
  experimental: {
    agentUpgrade: false,
    // The shared runtime starts from an inline script, which the content security policy blocks.
    turbopackSharedRuntime: false,
  },
  allowedDevOrigins: ['127.0.0.1'],
  // React Native libraries expect this global from their bundler.
  compiler: {define: {__DEV__: process.env.NODE_ENV !== 'production'}},
  transpilePackages: [
    '@react-native-community/slider',
    '@shopify/react-native-skia',
    'lucide-react-native',
    'react-native-gesture-handler',
    'react-native-safe-area-context',
    'react-native-svg',
  ],
  turbopack: {
    root: __dirname,
    resolveAlias: {'react-native': 'react-native-web'},
    // For the libraries' own web builds; the app has no .web.js files.
    resolveExtensions: ['.web.js', '.js', '.mjs', '.json'],
    // CanvasKit names Node modules in a branch that browsers never take.
    ignoreIssue: [{path: '**/canvaskit-wasm/**', title: /Module not found/}],
  },
};
