import {useState} from 'react';

import {readTyped} from './typed-values';

// Text fields with a schema each. A field's error shows once a submit has failed.
export default function useForm(schemas, initial, onSubmit) {
  const [texts, setTexts] = useState({});
  const [hasFailed, setHasFailed] = useState(false);

  const textOf = (name) => texts[name] ?? String(initial[name]);
  const read = (name) => readTyped(schemas[name], textOf(name));

  function submit() {
    const names = Object.keys(schemas);
    if (names.some((name) => read(name).error)) setHasFailed(true);
    else
      onSubmit(
        Object.fromEntries(names.map((name) => [name, read(name).value])),
      );
  }

  const field = (name) => ({
    value: textOf(name),
    error: hasFailed ? read(name).error : undefined,
    onChangeText: (text) => setTexts((typed) => ({...typed, [name]: text})),
    onSubmitEditing: submit,
  });

  return {field, submit};
}
