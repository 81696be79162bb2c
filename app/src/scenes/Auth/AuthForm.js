import styled from 'styled-components/native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import ScrollBody from '../../components/ScrollBody';
import TextField from '../../components/TextField';

/** The body of a screen before signing in: `intro`, the server's address on a phone, the fields, the button, then `more`. */
const AuthForm = ({ form, submitLabel, intro, more, children }) => (
  <ScrollBody>
    <Fields>
      {intro}
      {form.serverField && (
        <TextField
          label="Server address"
          placeholder="https://sims.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.serverField}
        />
      )}
      {children}
      {Boolean(form.error) && <Notice tone="danger" message={form.error} />}
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
      {more}
    </Fields>
  </ScrollBody>
);

const Fields = styled.View`
  gap: 16px;
  padding-top: 8px;
`;

export default AuthForm;
