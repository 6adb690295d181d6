const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const PREVIEW_URL_PATTERN = /^\/dev\/?(\?|$)/;
const PREVIEW_PAGE_PATH = path.join(__dirname, 'dev', 'index.html');

// Metro's server calls Promise.withResolvers, which Node 20 lacks.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => {
    Object.assign(resolvers, { resolve, reject });
  });
  return resolvers;
};

/** Maps react-native to react-native-web for the preview, and nothing else. */
function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName.replace(/^react-native(?=\/|$)/, 'react-native-web'),
    platform,
  );
}

function addPreviewPage(middleware) {
  return (request, response, next) => {
    if (!PREVIEW_URL_PATTERN.test(request.url)) {
      return middleware(request, response, next);
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    return response.end(fs.readFileSync(PREVIEW_PAGE_PATH));
  };
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so cached modules depend on it.
  cacheVersion: process.env.ZONEBELL_API_URL ?? 'default',
  resolver: {
    resolveRequest,
    // Playwright deletes this directory, which can crash the file watcher.
    blockList: [/[\\/]test-results([\\/]|$)/],
  },
  server: { enhanceMiddleware: addPreviewPage },
});
