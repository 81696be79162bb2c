import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';

/** The screen for one field, automation or transition. Each edit is kept at once, so Done only goes back. */
const PartScreen = ({ children, ...screen }) => {
  const navigation = useNavigation();
  return (
    <Screen footer={<Button label="Done" onPress={() => navigation.goBack()} />} {...screen}>
      <ScrollBody gap={24}>{children}</ScrollBody>
    </Screen>
  );
};

export default PartScreen;
