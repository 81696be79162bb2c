import { defineKind } from './define.js';

export default defineKind({
  name: 'Section',
  icon: 'folder-outline',
  help: 'A titled group of questions, which one rule can show or hide.',
  noun: 'section',
  hasAnswer: false,
  isSection: true,
  tests: [],
});
