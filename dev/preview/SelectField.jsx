export function SelectField({ label, options, defaultValue, onChange }) {
  return (
    <label>
      {label}
      <select defaultValue={defaultValue} onChange={(event) => onChange(event.target.value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
