import { showMessage } from 'react-native-flash-message';
import { saveText } from '../../services/device/files';

export const attempt = (action) => action().catch(({ message }) => showMessage({ message, type: 'danger' }));

export const saveCheckpoint = ({ note, size, at }) => attempt(() => saveText(`checkpoint-${at.slice(0, 10)}-${size}.txt`, note, 'text/plain'));

export const saveKey = (key) => attempt(() => saveText('record-key.txt', `${key}\n`, 'text/plain'));
