// Metro's web server needs Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = ['app', 'assets', 'src', 'node_modules'].map((directory) =>
  path.join(repositoryRoot, directory),
);

module.exports = config;
