import { termsSchema } from '@gym/contract/gym';
import { settingsSchema, settingsUpdateSchema, setupProgressSchema, termsUpdateSchema } from '@gym/contract/settings';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getSetupProgress } from './getSetupProgress.ts';
import { publishTerms } from './publishTerms.ts';
import { getSettings, updateSettings } from './updateSettings.ts';

export function registerSettingsRoutes(server: Server, dependencies: Dependencies): void {
  server.get('/setup', { config: { access: 'owner' }, schema: { response: { 200: setupProgressSchema } } }, () =>
    getSetupProgress(dependencies),
  );

  server.get('/settings', { config: { access: 'owner' }, schema: { response: { 200: settingsSchema } } }, () =>
    getSettings(dependencies.database),
  );

  server.patch(
    '/settings',
    { config: { access: 'owner' }, schema: { body: settingsUpdateSchema, response: { 200: settingsSchema } } },
    (request) => updateSettings(dependencies, request.actor.id, request.body),
  );

  server.put(
    '/settings/terms',
    { config: { access: 'owner' }, schema: { body: termsUpdateSchema, response: { 200: termsSchema } } },
    (request) => publishTerms(dependencies, request.actor.id, request.body),
  );
}
