// Android and browsers stack any number of modals. The iPhone's twin has them take turns.
export { Modal as default } from 'react-native';
