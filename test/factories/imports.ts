import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { database, dependencies } from '../testServer.ts';
import { callApi } from './api.ts';
import { runQueuedJobs } from './gym.ts';
import { sendFileUpload } from './media.ts';

const CLI_PATH = path.join(import.meta.dirname, '../../server/src/cli/main.ts');

/** `file` is a buffer or the lines of a CSV file. Resolves to the import's URL, and rejects as `callApi` does. */
export async function uploadMemberFile(owner, file) {
  const url = `/imports/${randomUUID()}`;
  const { status, body } = await sendFileUpload(owner, url, Array.isArray(file) ? file.join('\n') : file);
  if (status !== 200) {
    throw Object.assign(new Error(body.message), { status, code: body.code, details: body.details });
  }
  return url;
}

export async function previewMemberFile(owner, file, options = {}) {
  return callApi(owner, 'POST', `${await uploadMemberFile(owner, file)}/preview`, options);
}

/** Uploads and imports `file` as the app does, and resolves to the finished import. */
export async function importMemberFile(owner, file, options = {}) {
  const url = await uploadMemberFile(owner, file);
  await callApi(owner, 'POST', `${url}/start`, options);
  await runQueuedJobs();
  return callApi(owner, 'GET', url);
}

/** The users whose role is member, by member number. */
export function getMemberRecords() {
  return database.selectFrom('users').selectAll().where('role', '=', 'member').orderBy('memberNumber').execute();
}

/** Runs `npm run admin` on the test database, with the system's clock. Rejects unless it exits with 0. */
export function runAdminCli(...args) {
  return promisify(execFile)(process.execPath, [CLI_PATH, ...args], {
    env: { DATABASE_URL: dependencies.databaseUrl },
  });
}
