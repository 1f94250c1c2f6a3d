import {useState} from 'react';
import {ScrollView, View} from 'react-native';

import {Label, Page, Toggle, usePagePadding} from '../../controls';
import {floating, row} from '../../controls/theme';
import {useServices} from '../../services/context';
import {SHORTCUTS} from '../canvas/use-shortcuts';
import {frameRateOptions} from '../scene-fields';
import {useKeys, useSetting} from '../session';
import Calibration from './Calibration';
import GhostOptions from './GhostOptions';
import PrivacyNote from './PrivacyNote';
import SettingChoice from './SettingChoice';

const GHOST_COLORS = [
  {value: 'redGreen', label: 'Red, green'},
  {value: 'orangeBlue', label: 'Orange, blue'},
];

const styles = {
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 20,
  },
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 360, maxWidth: 640, gap: 20},
  section: {...floating, gap: 4, padding: 16},
  shortcut: {...row, justifyContent: 'space-between', paddingVertical: 2},
};

function Section({title, children}) {
  return (
    <View style={styles.section}>
      <Label as="heading" role="heading" aria-level={2}>
        {title}
      </Label>
      {children}
    </View>
  );
}

export default function Settings({onBack}) {
  const {keys} = useServices();
  const [isScribbling, setScribbling] = useState(false);
  useKeys({GoBack: onBack, Escape: onBack});
  return (
    <Page title="Settings" onBack={onBack}>
      <ScrollView
        scrollEnabled={!isScribbling}
        contentContainerStyle={[usePagePadding(), styles.columns]}>
        <View style={styles.column}>
          <Section title="Desk">
            <Toggle
              label="Finger draws"
              caption="When off, one finger moves the paper."
              {...useSetting('fingerDraws')}
            />
            <Toggle label="Left-handed layout" {...useSetting('leftHanded')} />
            <SettingChoice
              name="defaultFps"
              label="Default fps"
              options={frameRateOptions}
            />
          </Section>
          <Section title="Light table">
            <GhostOptions />
            <SettingChoice
              name="onionColors"
              label="Colours"
              options={GHOST_COLORS}
            />
          </Section>
          <Section title="Pressure calibration">
            <Calibration onScribbling={setScribbling} />
          </Section>
        </View>
        <View style={styles.column}>
          <Section title="Privacy and backup">
            <PrivacyNote />
          </Section>
          {keys.hasKeyboard && (
            <Section title="Keyboard">
              {SHORTCUTS.map(([key, action]) => (
                <View key={key} style={styles.shortcut}>
                  <Label>{action}</Label>
                  <Label as="smallNumber">{key}</Label>
                </View>
              ))}
            </Section>
          )}
        </View>
      </ScrollView>
    </Page>
  );
}
