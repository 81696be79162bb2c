import { CAN_CHOOSE_SERVER, setServerUrl, useSession } from '../../recoil/session';
import useForm from '../../utils/useForm';

/** `useForm` for a first step before signing in. On a phone it also holds the server's address, and applies it before sending. */
const useAuthForm = ({ schema, initial, onSubmit }) => {
  const { serverUrl } = useSession();
  const form = useForm({
    schema,
    initial,
    onSubmit: async (values) => {
      await applyServer();
      await onSubmit(values);
    },
  });
  // Until it is edited here, the address follows what another of these screens has saved.
  const address = form.values.serverUrl ?? serverUrl ?? '';
  const applyServer = async () => CAN_CHOOSE_SERVER && setServerUrl(address);
  return { ...form, serverField: CAN_CHOOSE_SERVER && { ...form.field('serverUrl'), value: address } };
};

export default useAuthForm;
