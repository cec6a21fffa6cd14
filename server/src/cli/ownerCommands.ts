import type { Command } from 'commander';
import type { WithDependencies } from './adminDependencies.ts';

export function registerOwnerCommands(_program: Command, _withDependencies: WithDependencies): void {}
