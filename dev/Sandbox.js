import App from '../App';
import {colors} from '../lib/controls/theme';
import {files, photoLibrary, projectStore} from './services';

const styles = {
  bar: {
    display: 'flex',
    gap: 12,
    padding: 6,
    font: '13px IBMPlexSans-Regular',
    background: colors.caution,
  },
};

function setDiskFull({target: {checked}}) {
  projectStore.isFull = checked;
  files.free = checked ? 0 : Infinity;
}

function setPhotosDenied({target: {checked}}) {
  photoLibrary.isDenied = checked;
}

export default function Sandbox({services}) {
  return (
    <>
      <App services={services} />
      <div style={styles.bar}>
        <label htmlFor="disk-full">
          <input id="disk-full" type="checkbox" onChange={setDiskFull} /> Disk
          full
        </label>
        <label htmlFor="photos-denied">
          <input
            id="photos-denied"
            type="checkbox"
            onChange={setPhotosDenied}
          />{' '}
          Photos denied
        </label>
      </div>
    </>
  );
}
