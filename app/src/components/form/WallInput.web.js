import { useTheme } from 'styled-components/native';

// The browser gives no value for a half-typed date, only that there is one. This stands for it, so that it is not taken for no answer.
const UNFINISHED = '?';

/** What a calendar (`mode` "date", YYYY-MM-DD) or a clock ("time", HH:mm) shows, with no zone. */
const WallInput = ({ mode, label, value, onChange, min, max = mode === 'date' ? '9999-12-31' : undefined, error }) => {
  const { colors, dark } = useTheme();
  const read = ({ target }) => {
    const next = target.value || (target.validity.badInput ? UNFINISHED : undefined);
    if (next !== (value || undefined)) onChange(next);
  };
  const style = {
    flexGrow: 1,
    boxSizing: 'border-box',
    minWidth: 0,
    minHeight: 52,
    padding: '0 6px 0 10px',
    border: `1px solid ${colors[error ? 'danger' : 'outline']}`,
    borderRadius: 12,
    background: colors.sheet,
    color: colors.text,
    colorScheme: dark ? 'dark' : 'light',
    font: '1rem -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  };
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value && value !== UNFINISHED ? value : ''}
      min={min}
      max={max}
      onChange={read}
      onBlur={read}
      style={style}
    />
  );
};

export default WallInput;
