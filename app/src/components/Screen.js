import { useIsFocused, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';
import { KeyboardAvoidingView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { color } from '../utils/theme';
import useKeptFocus from '../utils/useKeptFocus';
import Column from './Column';
import HeaderAction from './HeaderAction';
import IconButton from './IconButton';
import { RaisedInScreen } from './Overlay';
import Stack from './Stack';
import Text, { MostEnlarged } from './Text';

// Rough widths in pixels, to estimate whether a title fits on one line at its full size.
const LETTER_WIDTH = 14;
const BUTTON_WIDTH = 56;

/** What screens show above their content, such as work waiting to sync: `home` on the home screens, and `inner` on the others. */
export const Banners = createContext(null);

/**
 * The frame of every screen. `actions` are HeaderActions' props. In the green, `crest` sits over the title and `header` under it,
 * and `footer` stays above the keyboard. The child is a ScrollBody or a List.
 */
const Screen = ({ title, subtitle, actions = [], crest, header, footer, onBack, children, testID }) => {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isCovered = !useIsFocused();
  const isFirst = useNavigationState((state) => state.routes[0].key === key);
  const banners = useContext(Banners);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };
  const aboveTabBar = isFirst && banners !== null;
  const shownActions = actions.filter(Boolean);
  const isLong = title.length * LETTER_WIDTH + (shownActions.length + 1) * BUTTON_WIDTH > useWindowDimensions().width;
  const keptFocus = useKeptFocus(!isCovered);

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <Frame inert={isCovered} testID={testID} {...keptFocus}>
      <AboveKeyboard behavior="padding">
        <MostEnlarged value={1.25}>
          <Header style={[sides, { paddingTop: top + 8 }]}>
            <Column>
              {crest}
              <TitleRow $hasBack={!isFirst}>
                {!isFirst && <IconButton icon="arrow-left" label="Back" tone="onHeader" onPress={onBack ?? (() => navigation.goBack())} />}
                <Stack grow gap={0}>
                  <Text variant={isLong ? 'longTitle' : 'title'} tone="onHeader" numberOfLines={2}>
                    {title}
                  </Text>
                  {Boolean(subtitle) && (
                    <Text variant="caption" tone="onHeaderMuted" numberOfLines={2}>
                      {subtitle}
                    </Text>
                  )}
                </Stack>
                {shownActions.map((action) => (
                  <HeaderAction key={action.label} {...action} />
                ))}
              </TitleRow>
              {header}
            </Column>
          </Header>
        </MostEnlarged>
        <Sheet style={[sides, { paddingBottom: aboveTabBar ? 0 : bottom }]}>
          {aboveTabBar ? banners.home : banners?.inner}
          <Stack grow gap={0}>
            {children}
            {!isCovered && <RaisedInScreen />}
          </Stack>
          {Boolean(footer) && (
            <Footer>
              <Column>{footer}</Column>
            </Footer>
          )}
        </Sheet>
      </AboveKeyboard>
    </Frame>
  );
};

const AboveKeyboard = styled(KeyboardAvoidingView)`
  flex: 1;
`;

const Frame = styled.View`
  flex: 1;
  background-color: ${color('header')};
`;

const Header = styled.View`
  padding-bottom: 10px;
`;

const TitleRow = styled.View`
  flex-direction: row;
  align-items: center;
  min-height: 52px;
  margin-left: ${({ $hasBack }) => ($hasBack ? -12 : 0)}px;
  margin-right: -10px;
`;

const Sheet = styled.View`
  flex: 1;
  overflow: hidden;
  border-top-left-radius: 16px;
  border-top-right-radius: 16px;
  background-color: ${color('sheet')};
`;

const Footer = styled.View`
  padding: 10px 0;
  border-top-width: 1px;
  border-color: ${color('line')};
`;

export default Screen;
