import { randomUUID } from 'node:crypto';
import { idSchema } from '@gym/contract/common';
import { readerNameSchema } from '@gym/contract/door';
import { InvalidArgumentError, type Command } from 'commander';
import type { z } from 'zod';
import { addReader, getReaders, revokeReader } from '../features/door/readers.ts';
import type { WithDependencies } from './adminDependencies.ts';

function parseArgument(schema: z.ZodType<string>, value: string): string {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new InvalidArgumentError(result.error.issues.map((issue) => issue.message).join('; '));
  }
  return result.data;
}

export function registerReaderCommands(program: Command, withDependencies: WithDependencies): void {
  program
    .command('add-reader')
    .description('Register a door reader and print its key, which is shown only once')
    .argument('<name>', 'where the reader is, such as "Main entrance"', (value) =>
      parseArgument(readerNameSchema, value),
    )
    .action((name: string) =>
      withDependencies(async (dependencies) => {
        const reader = await addReader(dependencies, null, { id: randomUUID(), name });
        console.log(`READER_KEY=${reader.key}`);
      }),
    );

  program
    .command('list-readers')
    .description('List the door readers with their id, status and last contact')
    .action(() => withDependencies(async (dependencies) => console.table(await getReaders(dependencies))));

  program
    .command('revoke-reader')
    .description("Revoke a door reader's key")
    .argument('<id>', 'the id that list-readers prints', (value) => parseArgument(idSchema, value))
    .action((id: string) =>
      withDependencies(async (dependencies) => {
        await revokeReader(dependencies, null, id);
        console.log(`Revoked reader ${id}`);
      }),
    );
}
