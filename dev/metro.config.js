// Expo SDK 58 expects Node 22.13. This file holds everything that its dev server needs on Node 20,
// and can be deleted when the project no longer runs there.
import path from 'node:path';

import { getDefaultConfig } from 'expo/metro-config';

const WATCHED_DIRECTORIES = ['node_modules', 'common', 'frontend'];

// Expo's search for TypeScript files calls `fs.promises.glob`, which Node 20 lacks.
process.env.EXPO_NO_TYPESCRIPT_SETUP = '1';

// Metro's progress output and Expo's bundle cache call this function, which Node 20 lacks.
Promise.withResolvers ??= function withResolvers() {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return resolvers;
};

export default {
  ...getDefaultConfig(import.meta.dirname),
  // Expo lists the workspaces with `fs.globSync`. Without that function it silently watches only `dev/`.
  watchFolders: WATCHED_DIRECTORIES.map((directory) => path.resolve(import.meta.dirname, '..', directory)),
};
