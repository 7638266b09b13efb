import { ATTACHMENT_DIRECTORY } from "@/features/attachments/services/attachmentStore";
import type { Platform } from "@/platform/platform";

/** Returns the phone to an empty install. The services must be stopped. */
export async function eraseStorage({
  databaseDriver,
  fileStore,
  keyValueStore,
  secureStore,
}: Platform): Promise<void> {
  // The key goes first and the database last, so an interrupted erase ends at the recovery screen.
  await secureStore.remove("dataKey");
  await secureStore.clear();
  const keys = await keyValueStore.getAllKeys();
  if (keys.length > 0) await keyValueStore.multiRemove(keys);
  fileStore.remove(fileStore.getUri("documents", ATTACHMENT_DIRECTORY));
  await databaseDriver.remove();
}
