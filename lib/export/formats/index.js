import gif from './gif';
import levels from './levels';
import mp4 from './mp4';
import pngSequence from './png-sequence';

// By ExportJob.format. docs/export.md describes a format's members.
export default {png_zip: pngSequence, gif, mp4, levels_zip: levels};
