// What a kind of field declares. A kind gives its `name` and `icon`, and whatever differs from the defaults below.

/** What `read` gives for a value that its field cannot hold. */
export class InvalidAnswer {
  constructor(message) {
    this.message = message;
  }
}

const DEFAULTS = {
  // In the builder: its name, the name of its icon, a line of help, and what one field of this kind is called.
  name: undefined,
  icon: undefined,
  help: undefined,
  noun: 'question',
  // Its own settings by key, each as settings.js describes.
  settings: {},

  hasAnswer: true,
  hasOptions: false,
  // The answer is a list, and a rule asks about one item of it.
  isList: false,
  // The answer is in a person's own words, to which more may be added.
  isFreeText: false,
  // The first required answer of such a kind goes into the title that a report is offered.
  suggestsTitle: false,
  isSection: false,
  isRepeat: false,

  // `(value, field)`, for a value that is not blank: its stored form, or an InvalidAnswer, which rules take for no answer.
  read: undefined,
  // `(answer, field)`: why a stored answer is outside the field's limits. Rules still see such an answer.
  boundsProblem: () => undefined,
  // `(value, field)`: its words on screens, in History and in the PDF. Undefined shows it as it was given, as suits a draft's unfinished answer.
  format: () => undefined,
  // `(answer)`: its CSV cell, where that is not its words.
  csvCell: undefined,

  // The tests that a rule can make, those of them that the builder does not offer, and the words of any that read differently for this kind.
  tests: ['answered'],
  hiddenTests: [],
  testWords: {},
  // Completes "This question holds …" for a rule whose value does not fit. A kind with options needs none.
  valueWords: undefined,
  // For a kind that has the tests of order: the `typeof` its answers, which are compared with < and >.
  orderedAs: undefined,
  // `(values, field)`: a function `(answer, state)` that says whether an answer is one of a rule's values.
  matcher: (values) => {
    const wanted = new Set(values);
    return (answer) => wanted.has(answer);
  },
};

/** A kind's whole declaration, from the parts in which it differs. */
export const defineKind = (parts) => ({ ...DEFAULTS, ...parts });
