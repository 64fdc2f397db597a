// Why a picked file is refused, in the user's words.
import { UserFacingError } from '../errors';

const REFUSAL_CAUSES = {
  damaged: 'is incomplete or damaged. Copy or download it again.',
  encrypted: 'is protected by a password. Pick the zip that Tagnook made.',
  foreign: 'isn’t a Tagnook export. If it holds a bookmark file, unzip it and pick that file.',
  newer: 'was made by a newer version of Tagnook. Update the app, then try again.',
  unavailable: 'couldn’t be opened. Pick it again.',
};

export function createRefusal(fileName: string | null, cause: keyof typeof REFUSAL_CAUSES): UserFacingError {
  return new UserFacingError(`${fileName === null ? 'This file' : `“${fileName}”`} ${REFUSAL_CAUSES[cause]}`);
}
