import { useNavigation } from '@react-navigation/native';
import { showMessage } from 'react-native-flash-message';
import LevelTag from '../../components/LevelTag';
import LinkRow from '../../components/LinkRow';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useTypes } from '../../recoil/organization';
import { startReportFrom } from '../../recoil/shifts';

/** Chooses the type of a report that starts from an entry, and opens it. */
const ReportSheet = ({ place, onClose }) => {
  const navigation = useNavigation();
  const types = useTypes().filter(({ archived }) => !archived);
  const start = (type) => {
    onClose();
    startReportFrom(place, type).then(
      (id) => navigation.navigate('Report', { id }),
      ({ message }) => showMessage({ message, type: 'danger' })
    );
  };
  return (
    <Sheet title="What are you reporting?" onClose={onClose}>
      <Text tone="muted">The report starts with the site, time and note of this entry.</Text>
      <Stack>
        {types.map((type) => (
          <LinkRow key={type.id} label={type.name} aria-label={type.name} onPress={() => start(type)}>
            <LevelTag level={type.defaultSeverity} />
          </LinkRow>
        ))}
      </Stack>
    </Sheet>
  );
};

export default ReportSheet;
