import {useState} from 'react';

import {readTyped} from './typed-values';

// Manages one text field per key of `schemas`. Errors are shown after the first invalid submit.
export default function useForm(schemas, initialValues, onSubmit) {
  const [editedTexts, setEditedTexts] = useState({});
  const [areErrorsShown, setErrorsShown] = useState(false);
  const names = Object.keys(schemas);

  const getInitialText = (name) => String(initialValues[name]);
  const getText = (name) => editedTexts[name] ?? getInitialText(name);
  const parseField = (name) => readTyped(schemas[name], getText(name));

  function submitForm() {
    if (names.some((name) => parseField(name).error)) {
      setErrorsShown(true);
      return;
    }
    onSubmit(
      Object.fromEntries(names.map((name) => [name, parseField(name).value])),
    );
  }

  const getFieldProps = (name) => ({
    value: getText(name),
    error: areErrorsShown ? parseField(name).error : undefined,
    onChangeText: (text) =>
      setEditedTexts((texts) => ({...texts, [name]: text})),
    onSubmitEditing: submitForm,
  });

  const isDirty = names.some((name) => getText(name) !== getInitialText(name));

  return {getFieldProps, submitForm, isDirty};
}
