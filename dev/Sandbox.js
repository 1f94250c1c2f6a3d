import App from '../App';
import {colors} from '../lib/controls/theme';
import {files, projectStore} from './services';

const styles = {
  bar: {
    padding: 6,
    font: '13px IBMPlexSans-Regular',
    background: colors.caution,
  },
};

function setDiskFull({target: {checked}}) {
  projectStore.isFull = checked;
  files.free = checked ? 0 : Infinity;
}

export default function Sandbox({services}) {
  return (
    <>
      <App services={services} />
      <label htmlFor="disk-full" style={styles.bar}>
        <input id="disk-full" type="checkbox" onChange={setDiskFull} /> Disk
        full
      </label>
    </>
  );
}
