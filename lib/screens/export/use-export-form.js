import {useState} from 'react';

import {readTyped, typedNumber} from '../../controls/typed-values';
import {SCALE_PERCENT} from '../../export/output-size';
import {isTransparent} from '../../export/plan';
import {parseFrameRange} from '../scene-fields';

function parseFields(inputs, frameCount) {
  const texts = {from: inputs.fromFrame, to: inputs.toFrame};
  const {from, to} = parseFrameRange(texts, frameCount);
  return {
    fromFrame: from,
    toFrame: to,
    percent: readTyped(
      typedNumber(SCALE_PERCENT, {isWhole: false, unit: '%'}),
      inputs.percent,
    ),
  };
}

// `options` follows every keystroke; a number is undefined while its text is
// invalid. Errors are hidden during typing, since "2" is a prefix of "200".
export default function useExportForm({frameCount}) {
  const [inputs, setInputs] = useState({
    format: 'png_zip',
    transparent: false,
    percent: '100',
    fromFrame: '1',
    toFrame: String(frameCount),
  });
  const [areErrorsVisible, setErrorsVisible] = useState(false);
  const fields = parseFields(inputs, frameCount);
  const showErrors = () => setErrorsVisible(true);

  function setInput(name, value) {
    setInputs((previous) => ({...previous, [name]: value}));
    setErrorsVisible(false);
  }

  return {
    options: {
      format: inputs.format,
      scale: fields.percent.value && fields.percent.value / 100,
      fromFrame: fields.fromFrame.value,
      toFrame: fields.toFrame.value,
      transparent: isTransparent(inputs),
    },
    isValid: Object.values(fields).every(({error}) => !error),
    setInput,
    showErrors,
    getFieldProps: (name) => ({
      value: inputs[name],
      error: areErrorsVisible ? fields[name].error : undefined,
      onChangeText: (text) => setInput(name, text),
      onBlur: showErrors,
    }),
  };
}
