import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button';
import HeaderTabs from '../../components/HeaderTabs';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import { undoEdit } from '../../recoil/editing';
import MoreSheet from './MoreSheet';

const stateOf = ({ published, base, isEdited, isStale }) => {
  if (isStale) return `Version ${published.version} was published meanwhile`;
  if (!published) return 'Not published yet';
  return isEdited ? `Unpublished edits to version ${base.version}` : `Version ${published.version} is ${published.archived ? 'archived' : 'in use'}`;
};

/** What both builders share: the tabs, the state of publishing, the menu, and the way to the review. `add` is a Button's props. */
const BuilderFrame = ({ builder, tabs, tab, add, children }) => {
  const navigation = useNavigation();
  const [menuOpen, setMenuOpen] = useState(false);
  const count = Object.keys(builder.problems).length;
  const footer = (add || builder.isEdited) && (
    <Stack row wrap>
      {add && <Button grow kind="secondary" icon="plus" {...add} />}
      {builder.isEdited && (
        <Button
          grow
          icon={count > 0 ? 'alert-circle-outline' : undefined}
          label="Review"
          onPress={() => navigation.push('Review', { id: builder.id })}
        />
      )}
    </Stack>
  );
  return (
    <Screen
      title={builder.value.name || 'No name'}
      subtitle={stateOf(builder)}
      actions={[
        builder.canUndo && { icon: 'undo', label: 'Undo', onPress: () => undoEdit(builder) },
        { icon: 'dots-vertical', label: 'More', onPress: () => setMenuOpen(true) },
      ]}
      header={<HeaderTabs tabs={tabs} value={tab} onChange={(next) => navigation.setParams({ tab: next })} />}
      footer={footer}>
      {children}
      {menuOpen && <MoreSheet builder={builder} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
};

export default BuilderFrame;
