import { useState } from 'react';

export interface FormState<Values, Errors> {
  values: Values;
  errors: Partial<Errors>;
  isDirty: boolean;
  /** Also clears the field's error. */
  setField<Name extends keyof Values>(name: Name, value: Values[Name]): void;
  setErrors(errors: Errors): void;
}

/** `Values` must be JSON-serializable. `Errors` is keyed by field name. */
export function useFormState<Values, Errors>(
  initialValues: Values
): FormState<Values, Errors> {
  const [initialJson] = useState(() => JSON.stringify(initialValues));
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<Partial<Errors>>({});
  return {
    values,
    errors,
    isDirty: JSON.stringify(values) !== initialJson,
    setField(name, value) {
      setValues((previous) => ({ ...previous, [name]: value }));
      setErrors((previous) => ({ ...previous, [name]: undefined }));
    },
    setErrors,
  };
}
