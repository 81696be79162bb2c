#!/usr/bin/env node
import { createRequire } from 'node:module';
import { Command } from 'commander';
import { OperatorError } from './errors.js';
import { importFolder } from './utils/modules.js';

// Whatever this process creates, the embedded database's files included, is for its owner alone.
process.umask(0o077);

try {
  const { settings } = await import('./config.js');
  const { description, version } = createRequire(import.meta.url)('../../package.json');
  const settingLines = Object.entries(settings.shape).map(([name, schema]) => `  ${name.padEnd(22)}${schema.description}`);
  const program = new Command('sims').description(description).version(version).showHelpAfterError('Run "sims --help" to see the commands.');
  program.addHelpText('after', ['', 'Settings, read from the environment:', ...settingLines].join('\n'));
  for (const [, command] of await importFolder(new URL('./commands/', import.meta.url))) command.register(program);
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
