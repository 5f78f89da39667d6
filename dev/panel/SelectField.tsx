interface SelectFieldProps<Value> {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange(value: Value): void;
}

export function SelectField<Value>({
  label,
  value,
  options,
  onChange,
}: SelectFieldProps<Value>) {
  const formatOption = (option: Value) => String(option) || 'none';

  function selectOption(index: number): void {
    const option = options[index];
    if (option !== undefined) {
      onChange(option);
    }
  }

  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={formatOption(value)}
        onChange={({ target }) => selectOption(target.selectedIndex)}
      >
        {options.map(formatOption).map((text) => (
          <option key={text}>{text}</option>
        ))}
      </select>
    </label>
  );
}
