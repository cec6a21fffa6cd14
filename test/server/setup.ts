import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { closeTestDatabase, openTestDatabase, startTestServer, stopTestServer } from '../testServer.ts';

beforeAll(openTestDatabase);
beforeEach(startTestServer);
afterEach(stopTestServer);
afterAll(closeTestDatabase);
