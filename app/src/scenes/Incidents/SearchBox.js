import styled, { useTheme } from 'styled-components/native';
import IconButton from '../../components/IconButton';
import Icon from '../../icons/Icon';
import { color, textSize, TOUCH_SIZE } from '../../utils/theme';

const SearchBox = ({ value, onChange }) => {
  const { colors } = useTheme();
  return (
    <Box>
      <Icon name="magnify" />
      <Input
        role="searchbox"
        aria-label="Search incidents"
        placeholder="Search by words or number"
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        maxFontSizeMultiplier={1.25}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && <IconButton icon="close" label="Clear search" tone="muted" onPress={() => onChange('')} />}
    </Box>
  );
};

const Box = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 4px;
  margin: 8px 0 2px;
  padding-left: 12px;
  border-radius: 12px;
  background-color: ${color('sheet')};
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${TOUCH_SIZE}px;
  padding: 0 6px;
  border-radius: 12px;
  font-size: ${textSize(16, 1.25)}px;
  color: ${color('text')};
`;

export default SearchBox;
