import { useState } from 'react';
import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * Holds a form's values and validates them with a valibot object schema. `output` is null while they are
 * invalid. A field shows its error once it has been edited and left, or once `submit` has been called.
 */
export function useForm(schema, initialValues) {
  const [changes, setChanges] = useState({});
  const [visitedFields, setVisitedFields] = useState([]);
  const values = { ...initialValues, ...changes };
  const result = v.safeParse(schema, values);
  const errors = result.success ? {} : v.flatten(result.issues).nested;
  const createSetter = (name) => (value) => setChanges((previous) => ({ ...previous, [name]: value }));

  return {
    output: result.success ? result.output : null,
    isDirty: !shallow(values, initialValues),
    getChoiceProps: (name) => ({ value: values[name], onChange: createSetter(name) }),
    getInputProps: (name) => ({
      value: values[name],
      error: visitedFields.includes(name) ? errors[name]?.[0] : undefined,
      onChangeText: createSetter(name),
      onBlur: () => name in changes && setVisitedFields((previous) => [...previous, name]),
    }),
    submit(handleOutput) {
      setVisitedFields(Object.keys(values));
      if (result.success) handleOutput(result.output);
    },
  };
}
