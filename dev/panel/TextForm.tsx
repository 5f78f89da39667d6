import { useState, type FormEvent } from 'react';

interface TextFormProps<Values> {
  title: string;
  submitLabel: string;
  initialValues: Values;
  onSubmit(values: Values): void;
}

/** A collapsed form with one text field per key of `initialValues`. */
export function TextForm<Values extends Record<string, string>>({
  title,
  submitLabel,
  initialValues,
  onSubmit,
}: TextFormProps<Values>) {
  const [values, setValues] = useState(initialValues);

  function submitForm(event: FormEvent): void {
    event.preventDefault();
    onSubmit(values);
  }

  return (
    <details>
      <summary>{title}</summary>
      <form onSubmit={submitForm}>
        {Object.entries(values).map(([name, value]) => (
          <label key={name}>
            {name}
            <textarea
              aria-label={name}
              value={value}
              onChange={({ target }) =>
                setValues({ ...values, [name]: target.value })
              }
            />
          </label>
        ))}
        <button>{submitLabel}</button>
      </form>
    </details>
  );
}
