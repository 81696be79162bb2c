import { useRef, useState } from 'react';
import { parse } from '#rules/input';

/**
 * A small form checked by a schema from rules/, the one that the server uses. Spread `field(name)` on each input.
 * `submit` resolves to whether `onSubmit` went through. A Problem lands on its fields; `error` holds what no field shows.
 */
const useForm = ({ schema, initial = {}, onSubmit }) => {
  const [values, setValues] = useState(initial);
  const [problem, setProblem] = useState(null);
  const [edited, setEdited] = useState([]);
  const [dirty, setDirty] = useState(false);
  const [busy, setBusy] = useState(false);
  const shown = useRef(new Set());
  const sending = useRef(false);

  const set = (name, value) => {
    setValues((current) => ({ ...current, [name]: value }));
    setEdited((names) => (names.includes(name) ? names : [...names, name]));
    setDirty(true);
  };

  const field = (name) => {
    shown.current.add(name);
    return { value: values[name], onChange: (value) => set(name, value), error: edited.includes(name) ? undefined : problem?.fields?.[name] };
  };

  const submit = async () => {
    if (sending.current) return false;
    sending.current = true;
    setBusy(true);
    setProblem(null);
    try {
      await onSubmit(schema ? parse(schema, values) : values);
      setDirty(false);
      return true;
    } catch (error) {
      setProblem(error);
      return false;
    } finally {
      sending.current = false;
      setEdited([]);
      setBusy(false);
    }
  };

  const unshown = () => Object.entries(problem.fields).find(([name]) => !shown.current.has(name))?.[1];
  const wrongFields = Object.keys(problem?.fields ?? {}).filter((name) => shown.current.has(name) && !edited.includes(name)).length;
  return { values, set, field, submit, busy, dirty, wrongFields, error: problem?.fields ? unshown() : problem?.message };
};

export default useForm;
