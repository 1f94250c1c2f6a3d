const UNITS = ['KB', 'MB', 'GB', 'TB'];

// Two significant digits, in the decimal units that phones use for storage.
export default function formatBytes(byteCount) {
  let amount = Number(Math.max(byteCount / 1000, 1).toPrecision(2));
  let unitIndex = 0;
  while (amount >= 1000 && unitIndex < UNITS.length - 1) {
    amount /= 1000;
    unitIndex++;
  }
  return `${amount} ${UNITS[unitIndex]}`;
}
