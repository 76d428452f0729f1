export function SelectField({ label, options, onChange }) {
  return (
    <label>
      {label}
      <select onChange={(event) => onChange(event.target.value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
