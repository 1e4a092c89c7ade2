const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const SOURCE_DIRECTORIES = ['app', 'assets', 'src', 'test']

const config = getDefaultConfig(__dirname)

// Metro reads files outside this directory on demand, but rebuilds only for watched ones.
config.watchFolders = SOURCE_DIRECTORIES.map((name) => path.resolve(__dirname, '..', name))

module.exports = config
