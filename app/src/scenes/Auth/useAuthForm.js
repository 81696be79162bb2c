import { invalid } from '#rules/problem';
import { CAN_CHOOSE_SERVER, setServerUrl, useSession } from '../../recoil/session';
import useForm from '../../utils/useForm';

// A phone cannot tell a certificate that it does not trust from a server that is not there.
const NO_ANSWER =
  'No answer from this address. Check it and your connection. If the server uses its own certificate, this phone must trust it first: ask whoever runs it.';

/** `useForm` for a first step before signing in. On a phone it also holds the server's address, and applies it before sending. */
const useAuthForm = ({ schema, initial, onSubmit }) => {
  const { serverUrl } = useSession();
  const form = useForm({
    schema,
    initial,
    onSubmit: async (values) => {
      await applyServer();
      try {
        await onSubmit(values);
      } catch (problem) {
        throw CAN_CHOOSE_SERVER && problem.code === 'offline' ? invalid({ serverUrl: NO_ANSWER }) : problem;
      }
    },
  });
  // Until it is edited here, the address follows what another of these screens has saved.
  const address = form.values.serverUrl ?? serverUrl ?? '';
  const applyServer = async () => CAN_CHOOSE_SERVER && setServerUrl(address);
  return { ...form, serverField: CAN_CHOOSE_SERVER && { ...form.field('serverUrl'), value: address } };
};

export default useAuthForm;
