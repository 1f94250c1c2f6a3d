import {GHOST_COUNTS} from '../../storage/settings';
import SettingChoice from './SettingChoice';
import SettingSlider from './SettingSlider';

const counts = GHOST_COUNTS.map((value) => ({value}));

export default function GhostOptions() {
  return (
    <>
      <SettingChoice
        name="onionBefore"
        label="Ghosts before"
        options={counts}
      />
      <SettingChoice name="onionAfter" label="Ghosts after" options={counts} />
      <SettingSlider name="onionOpacity" label="Ghost opacity" unit="percent" />
    </>
  );
}
