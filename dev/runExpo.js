// Runs Expo CLI with the settings that keep it offline, in any shell.
Object.assign(process.env, {
  BROWSER: 'none',
  EXPO_NO_METRO_LAZY: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
});

// Expo CLI calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => {
    Object.assign(resolvers, { resolve, reject });
  });
  return resolvers;
};

require('expo/bin/cli');
