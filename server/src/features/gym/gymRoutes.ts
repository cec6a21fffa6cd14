import { gymSchema, termsSchema } from '@gym/contract/gym';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getCurrentTerms, getGymSettings } from './gymQueries.ts';

export function registerGymRoutes(server: Server, { database }: Dependencies): void {
  server.get('/gym', { config: { access: 'public' }, schema: { response: { 200: gymSchema } } }, () =>
    getGymSettings(database),
  );

  server.get('/gym/terms', { config: { access: 'public' }, schema: { response: { 200: termsSchema } } }, () =>
    getCurrentTerms(database),
  );
}
