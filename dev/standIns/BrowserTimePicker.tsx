import type { TimePickerProps } from '../../src/services/types';

/** The app's own label, under a transparent `<input type="time">` that opens the browser's picker. */
export function BrowserTimePicker({ label, value, onChange, children }: TimePickerProps) {
  return (
    <div
      style={{ position: 'relative', display: 'flex', alignItems: 'center', gap: 4, minHeight: 44 }}
    >
      {children}
      <input
        type="time"
        aria-label={label}
        value={value}
        onChange={(event) => event.target.value && onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          opacity: 0,
        }}
      />
    </div>
  );
}
