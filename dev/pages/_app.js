// Next allows global CSS imports only in the _app of the root that it serves.
import '../../lib/platform/browser/page.css';
import Site from '../../lib/platform/browser/Site';

export default Site;
