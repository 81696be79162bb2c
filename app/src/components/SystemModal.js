// Android and browsers stack any number of modals. SystemModal.ios.js shows them one at a time.
export { Modal as default } from 'react-native';
