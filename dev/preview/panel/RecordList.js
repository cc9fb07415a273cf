export default function RecordList({ title, records }) {
  return (
    <details className="record-list" open>
      <summary>
        {title} ({records.length})
      </summary>
      <ul>
        {records.map((record, index) => (
          <li key={index}>
            <button disabled={!record.onClick} onClick={record.onClick}>
              <strong>{record.title}</strong>
              <span>{record.detail}</span>
            </button>
          </li>
        ))}
      </ul>
    </details>
  );
}
