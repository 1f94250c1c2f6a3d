import Head from 'next/head';

import Launch from '../../lib/platform/browser/Launch';

const loadModules = () =>
  Promise.all([import('../Sandbox'), import('../services')]);

export default function SandboxPage() {
  return (
    <>
      <Head>
        {/* This root does not serve public/. An empty icon avoids a 404 for /favicon.ico. */}
        <link rel="icon" href="data:," />
      </Head>
      <Launch load={loadModules} />
    </>
  );
}
