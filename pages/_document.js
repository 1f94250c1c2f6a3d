import {Head, Html, Main, NextScript} from 'next/document';

import {colors} from '../lib/controls/theme';

// Hot reloading needs eval() and an inline script.
const SCRIPT_SOURCES =
  process.env.NODE_ENV === 'production'
    ? "'self' 'wasm-unsafe-eval'"
    : "'self' 'unsafe-eval' 'unsafe-inline'";

// Workers ignore this policy. Theirs is a response header, set in public/serve.json.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self' blob:",
  `script-src ${SCRIPT_SOURCES}`,
  // react-native-web injects inline styles.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

export default function Shell() {
  return (
    <Html lang="en">
      <Head>
        <meta
          httpEquiv="Content-Security-Policy"
          content={CONTENT_SECURITY_POLICY}
        />
        <meta name="description" content="A traditional animator's desk." />
        <meta name="theme-color" content={colors.desk} />
        <link rel="manifest" href="/manifest.webmanifest" />
        <link rel="icon" href="/icon.svg" />
        <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
      </Head>
      <body>
        <noscript>Threepeg needs JavaScript to be turned on.</noscript>
        <Main />
        <NextScript />
      </body>
    </Html>
  );
}
