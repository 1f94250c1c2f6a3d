export default function XSheet() {
  return null;
}
