import { useState } from 'react';
import { showMessage } from 'react-native-flash-message';
import { moveWidget, replaceWidget } from '#rules/dashboard/arranging';
import { MAX_WIDGETS, WIDGET_TITLES } from '#rules/dashboard/layout';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import LoadState from '../../components/LoadState';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { changeLayout, useLayout } from '../../recoil/dashboard';
import useFilterWords from './useFilterWords';
import WidgetSheet from './WidgetSheet';

/** Each change is saved as it is made. */
const ArrangeWidgets = () => {
  const source = useLayout();
  const filterWords = useFilterWords();
  const [editing, setEditing] = useState(null);
  const [busy, setBusy] = useState(false);
  const widgets = source.data?.widgets ?? [];

  const save = async (change) => {
    setBusy(true);
    try {
      await changeLayout(source.data, change);
      await source.refresh();
    } finally {
      setBusy(false);
    }
  };
  const saveAtOnce = (change) => save(change).catch(({ message }) => showMessage({ message, type: 'danger' }));
  const move = (widget, step) => saveAtOnce((latest) => moveWidget(latest, widget, step));
  const remove = (widget) => saveAtOnce((latest) => replaceWidget(latest, widget));
  const saveEdited = (edited) => save((latest) => (editing.widget ? replaceWidget(latest, editing.widget, edited) : [...latest, edited]));

  return (
    <Screen
      title="Arrange widgets"
      subtitle="Everybody sees this layout"
      footer={<Button icon="plus" label="Add widget" disabled={!source.data || widgets.length >= MAX_WIDGETS} onPress={() => setEditing({})} />}>
      <ScrollBody gap={10}>
        {!source.data && <LoadState source={source} />}
        {widgets.map((widget, index) => {
          const { kind, filter } = widget;
          const title = WIDGET_TITLES[kind];
          return (
            <Card key={`${kind} ${widgets.slice(0, index).filter((other) => other.kind === kind).length}`} gap={0}>
              <Text bold>{title}</Text>
              <Stack row gap={0}>
                <Stack grow>
                  <Text variant="caption" tone="muted">
                    {filterWords(filter) || 'No filter'}
                  </Text>
                </Stack>
                <IconButton icon="arrow-up" label={`Move ${title} up`} disabled={busy || index === 0} onPress={() => move(widget, -1)} />
                <IconButton
                  icon="arrow-down"
                  label={`Move ${title} down`}
                  disabled={busy || index === widgets.length - 1}
                  onPress={() => move(widget, 1)}
                />
                <IconButton icon="filter-outline" label={`Filter ${title}`} disabled={busy} onPress={() => setEditing({ widget })} />
                <IconButton icon="close" tone="danger" label={`Remove ${title}`} disabled={busy} onPress={() => remove(widget)} />
              </Stack>
            </Card>
          );
        })}
      </ScrollBody>
      {editing !== null && <WidgetSheet widget={editing.widget} onSave={saveEdited} onClose={() => setEditing(null)} />}
    </Screen>
  );
};

export default ArrangeWidgets;
