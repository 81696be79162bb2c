import { useEffect, useState } from 'react';
import { compileForm } from '#rules/forms/compile';
import { kindOf } from '#rules/forms/kinds/index';
import { settle } from '#rules/forms/settle';
import { own, withoutEmpty } from '#rules/forms/values';
import Stack from '../Stack';
import KIND_INPUTS from './kinds';
import Question from './Question';
import useStableCallback from './useStableCallback';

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
  const onAnswer = useStableCallback((path, value) => onChange(withAnswer(answers, path, value)));

  const firstWrong = Object.keys(errors ?? {}).find((path) => path.startsWith('answers.'));
  const reach = Math.max(useDrawn(form.nodes.length), (form.top.byKey.get(firstWrong?.split('.')[1])?.index ?? 0) + 1);
  const isWanted = (field) => !only || kindOf(field).isSection || only.includes(field.key) || !atFirst.isShown(field.key);
  const isAsked = (field) => isWanted(field) && form.top.byKey.get(field.key).index < reach;

  const drawField = (field, values, at) => {
    const path = `${at}${field.key}`;
    if (!settled.isShown(path) || !(at || isAsked(field))) return [];
    const { isSection, isRepeat } = kindOf(field);
    const { Input } = KIND_INPUTS[field.kind];
    if (isSection) {
      const questions = draw(field.fields, values, at);
      if (questions.length === 0) return [];
      return (
        <Input key={path} label={field.label} help={field.help}>
          {questions}
        </Input>
      );
    }
    const input = {
      field,
      label: field.label,
      help: field.help,
      value: own(values, field.key),
      error: own(errors, `answers.${path}`),
      required: settled.isRequired(path) || Boolean(only?.includes(path)),
    };
    if (!isRepeat) return <Question key={path} path={path} onAnswer={onAnswer} {...input} />;
    const renderRow = (row, index) => draw(field.fields, row, `${path}.${index}.`);
    return <Input key={path} path={`answers.${path}`} renderRow={renderRow} onChange={(rows) => onAnswer(path, rows)} {...input} />;
  };
  const draw = (list, values, at) => (list ?? []).flatMap((field) => drawField(field, values, at));

  return <Stack gap={20}>{draw(fields, answers, '')}</Stack>;
};

export default AnswerFields;
