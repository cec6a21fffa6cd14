import type { Command } from 'commander';
import { createOwner } from '../features/team/createOwner.ts';
import { formatDate } from '../gymTime.ts';
import type { WithDependencies } from './adminDependencies.ts';
import { registerImportCommand } from './importCommand.ts';

export function registerOwnerCommands(program: Command, withDependencies: WithDependencies): void {
  program
    .command('create-owner')
    .description('print an activation code that makes a sign-in an owner')
    .action(() =>
      withDependencies(async (dependencies) => {
        const { code, expiresAt } = await createOwner(dependencies);
        console.log(`Activation code: ${code}`);
        console.log(
          `Sign in to the app, tap "Already a member?" and enter it. It works once, until ${formatDate(expiresAt.slice(0, 10))}.`,
        );
      }),
    );

  registerImportCommand(program, withDependencies);
}
