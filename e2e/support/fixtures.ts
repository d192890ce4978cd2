import { test as base, expect } from '@playwright/test';
import { serveBuild } from './server';
import { User } from './user';

/** Every test also holds the app to no uncaught error and no request to another origin. */
export const test = base.extend({
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await serveBuild();
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  user: async ({ page, context, baseURL }, provide) => {
    const trouble = [];
    page.on('pageerror', (error) => trouble.push(error.stack));
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) trouble.push(request.url());
    });
    await provide(new User(page));
    expect(trouble).toEqual([]);
  },
});

export { expect };
