import TextField from '../../components/TextField';

const CodeField = (props) => (
  <TextField placeholder="XXXX-XXXX-XXXX" autoComplete="one-time-code" autoCapitalize="characters" autoCorrect={false} {...props} />
);

export default CodeField;
