import '../lib/platform/browser/page.css';
import Site from '../lib/platform/browser/Site';

export default Site;
