import { parseCode } from '@/components/ui/parse-code'

import openApi from '../../../server/openapi.json'
import {
  createInviteMessage,
  generateInviteCode,
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
} from './invite-model'

const { pattern } = openApi.components.schemas.InviteProposal.properties.code

it("uses the server's alphabet", () => {
  expect(pattern).toBe(`^[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`)
})

it('generates a code that the server accepts', () => {
  expect(generateInviteCode()).toMatch(new RegExp(pattern))
})

it('yields the code when the whole shared message is pasted', () => {
  const message = createInviteMessage('UPSTAIRS', 'KP7MW4XD', 'https://api.example.com')

  expect(parseCode(message, INVITE_CODE_LENGTH, 'alphanumeric')).toBe('KP7MW4XD')
})
