import {useEffect, useState} from 'react';
import {View} from 'react-native';

import {Label} from '../../controls';
import {INSET} from '../../controls/theme';
import {useServices} from '../../services/context';

const TEXT_BY_LOCATION = {
  browser:
    'Your scenes live in this browser’s storage for this site. Clearing the site’s data, or closing a private window, deletes them.',
  app: 'Your scenes live inside the app, and are left out of cloud backups. Removing the app deletes them.',
};

const EVICTION_WARNING =
  'The browser has not promised to keep them if space runs low or you stay away for long. Installing Threepeg, or adding it to the home screen, usually settles that.';

const styles = {note: {gap: INSET}};

export default function PrivacyNote() {
  const {persistence} = useServices();
  const [isPersistent, setPersistent] = useState(true);

  useEffect(() => {
    persistence.isPersistent().then(setPersistent);
  }, [persistence]);

  return (
    <View style={styles.note}>
      <Label>
        No data leaves this device. Threepeg has no accounts, no analytics and
        no server, and your work goes nowhere until you export it.
      </Label>
      <Label>{TEXT_BY_LOCATION[persistence.location]}</Label>
      {!isPersistent && <Label>{EVICTION_WARNING}</Label>}
      <Label>
        Scene files are your backup. In the Library, choose Save Scene File from
        a scene’s menu and keep the file somewhere else. Open Scene File brings
        it back.
      </Label>
    </View>
  );
}
