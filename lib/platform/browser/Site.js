import Head from 'next/head';

export default function Site({Component}) {
  return (
    <>
      <Head>
        <title>Threepeg</title>
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
      </Head>
      <Component />
    </>
  );
}
