import type { Command } from 'commander';
import type { WithDependencies } from './adminDependencies.ts';

export function registerReaderCommands(_program: Command, _withDependencies: WithDependencies): void {}
