import { backupExclusionModule } from '../../../modules/backup-exclusion'
import { fileCache } from './file-cache'

jest.mock('../../../modules/backup-exclusion', () => ({
  backupExclusionModule: { excludeFromBackup: jest.fn() },
}))
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  Directory: jest.fn((parentUri, name) => ({
    uri: `${parentUri}/${name}/`,
    create: jest.fn(),
    list: () => [],
  })),
}))

it('excludes the sounds directory from backups', async () => {
  await fileCache.listFiles()

  expect(backupExclusionModule?.excludeFromBackup).toHaveBeenCalledWith('file:///documents/sounds/')
})
