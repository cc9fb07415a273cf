export default function OptionGroup({ label, labelsByValue, value, onChange }) {
  return (
    <div className="option-group" role="group" aria-label={label}>
      <span>{label}</span>
      {Object.entries(labelsByValue).map(([optionValue, optionLabel]) => (
        <button key={optionValue} aria-pressed={optionValue === value} onClick={() => onChange(optionValue)}>
          {optionLabel}
        </button>
      ))}
    </div>
  );
}
