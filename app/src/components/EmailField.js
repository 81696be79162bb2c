import TextField from './TextField';

const EmailField = (props) => (
  <TextField label="E-mail" inputMode="email" autoComplete="username" autoCapitalize="none" autoCorrect={false} {...props} />
);

export default EmailField;
