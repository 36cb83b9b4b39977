const { getDefaultConfig } = require('expo/metro-config');

const getTransformOptions = require('./getTransformOptions');

const contentUrl = process.env.EXPO_PUBLIC_CONTENT_URL;

// A release build blocks clear text and has no development server to fall back on.
if (process.env.NODE_ENV === 'production' && !contentUrl?.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_CONTENT_URL must be an https URL in a release build, but is ${contentUrl}`,
  );
}

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = getTransformOptions;

// Babel inlines the URL, so a cached transform is valid for one URL only.
config.cacheVersion = `${config.cacheVersion}:${contentUrl}`;

module.exports = config;
