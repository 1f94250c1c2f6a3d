import Launch from '../../lib/platform/browser/Launch';

const load = () => Promise.all([import('../Sandbox'), import('../services')]);

export default function SandboxPage() {
  return <Launch load={load} />;
}
