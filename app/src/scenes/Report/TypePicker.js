import Screen from '../../components/Screen';
import { newId } from '../../services/device/ids';
import TypeList from './TypeList';

const TypePicker = ({ navigation }) => (
  <Screen title="New incident" subtitle="What are you reporting?">
    <TypeList onChoose={(type) => navigation.replace('Report', { id: newId(), typeId: type.id })} />
  </Screen>
);

export default TypePicker;
