// A ride's samples take hundreds of kilobytes. In the redux state they would be serialised again
// on every change, so each request body has its own storage key.
import { RIDER_KEY_PREFIX } from '../storage/riderStorage';

const getBodyKey = itemId => `${RIDER_KEY_PREFIX}outbox/${itemId}`;

export function writeBody(storage, itemId, body) {
  return storage.setItem(getBodyKey(itemId), JSON.stringify(body));
}

/** Resolves to undefined if the item has no body. */
export async function readBody(storage, itemId) {
  const json = await storage.getItem(getBodyKey(itemId));
  return json === null ? undefined : JSON.parse(json);
}

/** Deletes the item's body or file. */
export function deletePayload({ files, storage }, { id, request }) {
  return request.file ? files.deleteFile(request.file) : storage.removeItem(getBodyKey(id));
}
