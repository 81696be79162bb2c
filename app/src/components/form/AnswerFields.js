import { useEffect, useState } from 'react';
import styled from 'styled-components/native';
import { compileForm } from '#rules/forms/compile';
import { rowTitle } from '#rules/forms/format';
import { MAX_ROWS } from '#rules/forms/limits';
import { settle } from '#rules/forms/settle';
import { own, withoutEmpty } from '#rules/forms/values';
import { color } from '../../utils/theme';
import Stack from '../Stack';
import Text from '../Text';
import Question from './Question';
import Rows from './Rows';
import useSteady from './useSteady';

// A long form is drawn a few screens at a time, so that it opens at once and takes typing while the rest arrives.
const BATCH = 40;

const withAnswer = (answers, path, value) => {
  const [key, index, rowKey] = path.split('.');
  if (rowKey === undefined) return withoutEmpty({ ...answers, [key]: value });
  return { ...answers, [key]: answers[key].map((row, other) => (other === Number(index) ? withAnswer(row, rowKey, value) : row)) };
};

const useDrawn = (total) => {
  const [drawn, setDrawn] = useState(BATCH);
  useEffect(() => {
    const timer = drawn < total ? setTimeout(() => setDrawn(drawn + BATCH), 30) : undefined;
    return () => clearTimeout(timer);
  }, [drawn, total]);
  return drawn;
};

/**
 * A type's questions, showing and hiding as they are answered. Hidden answers stay in `answers`, so they come back with their
 * question. `errors` are by `answers.…` path. With `only`, it asks just those keys and the follow-ups that they bring out.
 */
const AnswerFields = ({ fields, answers, onChange, errors, context, only }) => {
  const form = compileForm(fields);
  const settled = settle(form, answers, context);
  const [atFirst] = useState(settled);
  const onAnswer = useSteady((path, value) => onChange(withAnswer(answers, path, value)));

  const firstWrong = Object.keys(errors ?? {}).find((path) => path.startsWith('answers.'));
  const reach = Math.max(useDrawn(form.nodes.length), (form.top.byKey.get(firstWrong?.split('.')[1])?.index ?? 0) + 1);
  const isAsked = ({ key, kind }) =>
    (only ? kind === 'section' || only.includes(key) || !atFirst.isShown(key) : true) && form.top.byKey.get(key).index < reach;

  const draw = (list, values, at) =>
    (list ?? []).flatMap((field) => {
      const path = `${at}${field.key}`;
      if (!settled.isShown(path) || !(at || isAsked(field))) return [];
      if (field.kind === 'section') return drawSection(field, draw(field.fields, values, at));
      const input = {
        value: own(values, field.key),
        error: own(errors, `answers.${path}`),
        required: settled.isRequired(path) || Boolean(only?.includes(path)),
      };
      return field.kind === 'repeat' ? drawRepeat(field, input) : <Question key={path} field={field} path={path} onAnswer={onAnswer} {...input} />;
    });

  const drawRepeat = (field, { value, ...input }) => (
    <Rows
      key={field.key}
      path={`answers.${field.key}`}
      label={field.label}
      help={field.help}
      rows={Array.isArray(value) ? value : []}
      max={field.max ?? MAX_ROWS}
      titleOf={(index) => rowTitle(field, index)}
      addLabel={`Add ${field.label.replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase())}`}
      renderRow={(row, index) => draw(field.fields, row, `${field.key}.${index}.`)}
      onChange={(rows) => onAnswer(field.key, rows)}
      {...input}
    />
  );

  return <Stack gap={20}>{draw(fields, answers, '')}</Stack>;
};

const drawSection = ({ key, label, help }, questions) =>
  questions.length === 0 ? (
    []
  ) : (
    <Block key={key} role="group" aria-label={label}>
      <Stack gap={2}>
        <Text variant="heading">{label}</Text>
        {Boolean(help) && (
          <Text variant="caption" tone="muted">
            {help}
          </Text>
        )}
      </Stack>
      {questions}
    </Block>
  );

// The rule down its side shows where a section ends and the form's other questions go on.
const Block = styled.View`
  gap: 16px;
  padding-left: 12px;
  border-left-width: 3px;
  border-color: ${color('primarySoft')};
`;

export default AnswerFields;
