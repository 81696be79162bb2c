import { useState } from 'react';
import { showMessage } from 'react-native-flash-message';
import { MAX_WIDGETS, WIDGET_TITLES } from '#rules/resources/dashboard';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import LoadState from '../../components/LoadState';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { send, useServerData } from '../../recoil/server';
import useFilterWords from './useFilterWords';
import WidgetSheet from './WidgetSheet';

const spliced = (list, index, count, ...items) => [...list.slice(0, index), ...items, ...list.slice(index + count)];

/** Each change is saved as it is made. */
const ArrangeWidgets = () => {
  const source = useServerData('/dashboard');
  const filterWords = useFilterWords();
  const [editing, setEditing] = useState(null);
  const [busy, setBusy] = useState(false);
  const widgets = source.data?.widgets ?? [];

  const save = async (next) => {
    setBusy(true);
    try {
      await send('put', '/dashboard', { widgets: next.map(({ kind, filter }) => ({ kind, filter })) });
      await source.refresh();
    } finally {
      setBusy(false);
    }
  };
  const change = (...splice) => save(spliced(widgets, ...splice)).catch(({ message }) => showMessage({ message, type: 'danger' }));
  const swapWithNext = (index) => change(index, 2, widgets[index + 1], widgets[index]);

  return (
    <Screen
      title="Arrange widgets"
      subtitle="Everybody sees this layout"
      footer={
        <Button icon="plus" label="Add widget" disabled={!source.data || widgets.length >= MAX_WIDGETS} onPress={() => setEditing(widgets.length)} />
      }>
      <ScrollBody gap={10}>
        {!source.data && <LoadState source={source} />}
        {widgets.map(({ kind, filter }, index) => {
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
                <IconButton icon="arrow-up" label={`Move ${title} up`} disabled={busy || index === 0} onPress={() => swapWithNext(index - 1)} />
                <IconButton
                  icon="arrow-down"
                  label={`Move ${title} down`}
                  disabled={busy || index === widgets.length - 1}
                  onPress={() => swapWithNext(index)}
                />
                <IconButton icon="filter-outline" label={`Filter ${title}`} disabled={busy} onPress={() => setEditing(index)} />
                <IconButton icon="close" tone="danger" label={`Remove ${title}`} disabled={busy} onPress={() => change(index, 1)} />
              </Stack>
            </Card>
          );
        })}
      </ScrollBody>
      {editing !== null && (
        <WidgetSheet widget={widgets[editing]} onSave={(widget) => save(spliced(widgets, editing, 1, widget))} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
};

export default ArrangeWidgets;
