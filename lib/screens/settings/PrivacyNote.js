import {Label} from '../../controls';

export default function PrivacyNote() {
  return (
    <Label>
      No data leaves this device. Threepeg has no accounts, no analytics and no
      server, and your work goes nowhere until you export it.
    </Label>
  );
}
