import {Head, Html, Main, NextScript} from 'next/document';

import {colors} from '../lib/controls/theme';

export default function Shell() {
  return (
    <Html lang="en">
      <Head>
        <meta name="description" content="A traditional animator's desk." />
        <meta name="theme-color" content={colors.desk} />
        <link rel="icon" href="/icon.svg" />
        <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
      </Head>
      <body>
        <Main />
        <NextScript />
      </body>
    </Html>
  );
}
