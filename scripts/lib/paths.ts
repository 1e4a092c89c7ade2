import path from 'node:path'

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..')
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server')
export const PREVIEW_PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev')
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli')
