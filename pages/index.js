import Launch from '../lib/platform/browser/Launch';

const load = () =>
  Promise.all([import('../App'), import('../lib/platform/browser')]);

export default function Threepeg() {
  return <Launch load={load} />;
}
