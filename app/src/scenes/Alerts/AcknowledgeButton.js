import { useState } from 'react';
import { showMessage } from 'react-native-flash-message';
import Button from '../../components/Button';
import { acknowledgeAlert } from '../../recoil/alerts';

const AcknowledgeButton = ({ alertId, ...props }) => {
  const [busy, setBusy] = useState(false);
  const acknowledge = async () => {
    setBusy(true);
    await acknowledgeAlert(alertId).catch(({ message }) => showMessage({ message: 'Not acknowledged', description: message, type: 'danger' }));
    setBusy(false);
  };
  return <Button label="Acknowledge" busy={busy} onPress={acknowledge} {...props} />;
};

export default AcknowledgeButton;
