interface ScenarioListProps {
  unknownName: string;
  names: readonly string[];
}

/** Shown in place of the app when `?scenario=` names no scenario. */
export function ScenarioList({ unknownName, names }: ScenarioListProps) {
  function createUrl(name: string): string {
    const parameters = new URLSearchParams(location.search);
    parameters.set('scenario', name);
    return `?${parameters}`;
  }

  return (
    <main style={{ flex: 1, overflow: 'auto', padding: 16, font: '16px/1.8 sans-serif' }}>
      <h1>Scenarios</h1>
      {unknownName !== '' && <p>No scenario is named “{unknownName}”.</p>}
      <ul>
        {names.map((name) => (
          <li key={name}>
            <a href={createUrl(name)}>{name}</a>
          </li>
        ))}
      </ul>
    </main>
  );
}
