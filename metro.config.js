const { join, sep } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Metro cannot see these, so a phone bundle that imports any file from them fails to build. */
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

function createDirectoryPattern(name) {
  const prefix = join(__dirname, name) + sep;
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [
  config.resolver.blockList,
  DEVELOPMENT_DIRECTORIES.map(createDirectoryPattern),
].flat();

module.exports = config;
